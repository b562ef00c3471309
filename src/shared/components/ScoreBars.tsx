import chunk from 'lodash-es/chunk';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {getScoreTone, SCORE_CATEGORIES, type ScoreCategory} from '../utils/scores';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

interface ScoreBarProps {
  category: ScoreCategory;
  score: number;
  isMissing: boolean;
}

function ScoreBar({category, score, isMissing}: ScoreBarProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const label = t(`categories.${category}`);
  return (
    <View
      accessible
      aria-label={`${label}: ${isMissing ? t('score.notProvided') : score}`}
      style={tw`min-h-8 flex-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-0.5`}>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        {!isMissing && (
          <AppText variant="label" weight="semibold">
            {score}
          </AppText>
        )}
      </View>
      {isMissing ? (
        <AppText variant="label" weight="medium">
          {t('score.notProvided')}
        </AppText>
      ) : (
        <ProgressBar progress={score / 100} color={`${getScoreTone(score)}Fill`} style={tw`mt-1`} />
      )}
    </View>
  );
}

interface ScoreBarsProps {
  scores: Record<ScoreCategory, number>;
  missingCategories: ScoreCategory[];
  columnCount: 2 | 3;
}

export function ScoreBars({scores, missingCategories, columnCount}: ScoreBarsProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1`}>
      {chunk(SCORE_CATEGORIES, columnCount).map(categories => (
        <View key={categories[0]} style={tw`flex-row gap-3`}>
          {categories.map(category => (
            <ScoreBar
              key={category}
              category={category}
              score={scores[category]}
              isMissing={missingCategories.includes(category)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
