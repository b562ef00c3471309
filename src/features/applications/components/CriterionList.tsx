import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CategoryExplanation} from '@core/api/generated';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface CriterionListProps {
  explanation: CategoryExplanation;
}

export function CriterionList({
  explanation: {criteria, isProvided},
}: CriterionListProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  return (
    <View style={tw`mb-3 gap-3 rounded-[14px] bg-background px-3.5 py-3`}>
      {(criteria.length === 0 || !isProvided) && (
        <AppText variant="caption" color="secondary">
          {t(isProvided ? 'score.platformCategory' : 'score.missingCategory')}
        </AppText>
      )}
      {criteria.map(({key, label, evidence, points, maxPoints}) => (
        <View
          key={key}
          accessible
          aria-label={t('score.criterion', {label, evidence, points, maxPoints})}
          style={tw`flex-row items-center gap-3`}>
          <View style={tw`flex-1`}>
            <AppText variant="caption" weight="semibold">
              {label}
            </AppText>
            <AppText variant="caption" color="secondary">
              {evidence}
            </AppText>
          </View>
          <AppText isTabular variant="caption" weight="semibold">
            {`${points} / ${maxPoints}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}
