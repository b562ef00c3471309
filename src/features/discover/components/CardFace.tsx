import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {CardBadges} from '@core/applications/CardBadges';
import {AppText, ScoreBars} from '@shared/components';
import {useFontScale} from '@shared/hooks/useFontScale';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useScaledWindowWidth} from '@shared/hooks/useScaledWindowWidth';
import {useTheme} from '@shared/hooks/useTheme';
import {getScoreTone} from '@shared/utils/scores';

import {BADGE_ROW_HEIGHT, getCardDensity} from '../services/cardDensity';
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
  const [badgeRowCount, setBadgeRowCount] = useState(1);
  const {isCompact, summaryLineCount, hasMetrics} = getCardDensity(
    height / fontScale,
    badgeRowCount,
  );

  function countBadgeRows({nativeEvent}: LayoutChangeEvent): void {
    setBadgeRowCount(Math.ceil(nativeEvent.layout.height / fontScale / BADGE_ROW_HEIGHT));
  }

  return (
    <View
      style={tw.style(
        'flex-1 overflow-hidden rounded-[26px] border border-border bg-surface px-4',
        isCompact ? 'py-3' : 'py-4',
      )}>
      <Gradient
        angle={180}
        colors={[colors[`${getScoreTone(card.scoreTotal)}Tint`], colors.surface]}
        style={tw`absolute inset-x-0 top-0 h-28`}
      />
      <View style={tw.style('shrink overflow-hidden', isCompact ? 'gap-2' : 'gap-3')}>
        <CardHeader card={card} isCompact={isCompact} onOpen={onOpen} />
        <View onLayout={countBadgeRows}>
          <CardBadges card={card} />
        </View>
        <AppText numberOfLines={summaryLineCount} style={tw`shrink`}>
          {card.summarySource !== 'rubric' && (
            <AppText weight="semibold" color="accent">
              {t(`card.summarySources.${card.summarySource}`)}
              {' · '}
            </AppText>
          )}
          {card.summary}
        </AppText>
        {hasMetrics && <CardMetrics card={card} />}
        <ScoreBars
          scores={card.scores}
          missingCategories={card.missingCategories}
          columnCount={scoreColumnCount}
        />
      </View>
      <CardFindings strengths={card.strengths} risks={card.risks} />
      <CardFooter card={card} />
    </View>
  );
}

export const CardFace = memo(CardFaceView);
