import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {CardBadges} from '@core/applications/CardBadges';
import {AppText, ScoreBars} from '@shared/components';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useMeasuredHeight} from '@shared/hooks/useMeasuredHeight';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useScaledWindowWidth} from '@shared/hooks/useScaledWindowWidth';
import {useTheme} from '@shared/hooks/useTheme';
import {getScoreTone} from '@shared/utils/scores';

import {BADGE_ROW_GAP, computeCardLayout, getBadgeRowHeight} from '../services/cardLayout';
import {CardFindings} from './CardFindings';
import {CardFooter} from './CardFooter';
import {CardHeader} from './CardHeader';
import {CardMetrics} from './CardMetrics';

const MIN_THREE_COLUMN_WIDTH = 360;

interface CardFaceProps {
  card: ApplicationCard;
  height: number;
  onOpen: () => void;
}

function CardFaceView({card, height, onOpen}: CardFaceProps): ReactElement {
  const {t} = useTranslation('discover');
  const {colors, tw} = useTheme();
  const {Gradient} = usePlatform();
  const fontScale = useFontScale();
  const scoreColumnCount = useScaledWindowWidth() >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [badgesHeight, measureBadges] = useMeasuredHeight();
  const [scoresHeight, measureScores] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const badgeRowHeight = getBadgeRowHeight(fontScale);
  const {isCompact, padding, gap, partCounts} = computeCardLayout({
    cardHeight: height,
    requiredHeight: headerHeight + scoresHeight + footerHeight,
    badgeRowCount: Math.max(Math.ceil(badgesHeight / badgeRowHeight), 1),
    fontScale,
  });

  return (
    <View
      style={[
        tw`flex-1 overflow-hidden rounded-[26px] border border-border bg-surface px-4`,
        {paddingVertical: padding},
      ]}>
      <Gradient
        angle={180}
        colors={[colors[`${getScoreTone(card.scoreTotal)}Tint`], colors.surface]}
        style={tw`absolute inset-x-0 top-0 h-28`}
      />
      <View style={{gap}}>
        <View onLayout={measureHeader}>
          <CardHeader card={card} isCompact={isCompact} onOpen={onOpen} />
        </View>
        {partCounts.badgeRow > 0 && (
          <View
            style={[
              tw`overflow-hidden`,
              {height: partCounts.badgeRow * badgeRowHeight - BADGE_ROW_GAP},
            ]}>
            <View onLayout={measureBadges} style={tw`absolute inset-x-0`}>
              <CardBadges card={card} />
            </View>
          </View>
        )}
        {partCounts.summaryLine > 0 && (
          <AppText numberOfLines={partCounts.summaryLine}>
            {card.summarySource !== 'rubric' && (
              <AppText weight="semibold" color="accent">
                {t(`card.summarySources.${card.summarySource}`)}
                {' · '}
              </AppText>
            )}
            {card.summary}
          </AppText>
        )}
        {partCounts.metrics > 0 && <CardMetrics card={card} />}
        <View onLayout={measureScores}>
          <ScoreBars
            scores={card.scores}
            missingCategories={card.missingCategories}
            columnCount={scoreColumnCount}
          />
        </View>
      </View>
      <CardFindings strengths={card.strengths} risks={card.risks} />
      <View onLayout={measureFooter}>
        <CardFooter card={card} />
      </View>
    </View>
  );
}

export const CardFace = memo(CardFaceView);
