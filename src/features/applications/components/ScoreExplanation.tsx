import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Category, CategoryExplanation} from '@core/api/generated';
import {AppText, Icon, ProgressBar, Touchable} from '@shared/components';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useTheme} from '@shared/hooks/useTheme';
import {getScoreTone} from '@shared/utils/scores';

import {CriterionList} from './CriterionList';

// Fixed columns keep the bars of all rows aligned.
const LABEL_WIDTH = 92;
const SCORE_WIDTH = 30;

interface CategoryRowProps {
  explanation: CategoryExplanation;
  isExpanded: boolean;
  onPress: () => void;
}

function CategoryRow({explanation, isExpanded, onPress}: CategoryRowProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const fontScale = useFontScale();
  const {category, score, isProvided} = explanation;
  const label = t(`categories.${category}`);
  return (
    <Touchable
      aria-label={`${label}: ${isProvided ? score : t('score.notProvided')}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={tw`min-h-11.5 flex-row items-center gap-2.5`}>
      <AppText weight="semibold" style={{minWidth: LABEL_WIDTH * fontScale}}>
        {label}
      </AppText>
      {isProvided ? (
        <>
          <ProgressBar
            progress={score / 100}
            color={`${getScoreTone(score)}Fill`}
            style={tw`flex-1`}
          />
          <AppText
            isTabular
            weight="semibold"
            style={[tw`text-right`, {minWidth: SCORE_WIDTH * fontScale}]}>
            {score}
          </AppText>
        </>
      ) : (
        <AppText variant="caption" color="secondary" style={tw`flex-1 text-right`}>
          {t('score.notProvided')}
        </AppText>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
    </Touchable>
  );
}

interface ScoreExplanationProps {
  explanation: CategoryExplanation[];
}

/** The six categories as an accordion, without a background of its own. */
export function ScoreExplanation({explanation}: ScoreExplanationProps): ReactElement {
  const {tw} = useTheme();
  const [expandedCategory, setExpandedCategory] = useState<Category | null>(null);
  return (
    <View>
      {explanation.map((item, index) => {
        const isExpanded = item.category === expandedCategory;
        return (
          <View key={item.category} style={index > 0 && tw`border-t border-border`}>
            <CategoryRow
              explanation={item}
              isExpanded={isExpanded}
              onPress={() => setExpandedCategory(isExpanded ? null : item.category)}
            />
            {isExpanded && <CriterionList explanation={item} />}
          </View>
        );
      })}
    </View>
  );
}
