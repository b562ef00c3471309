import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportSummary} from '@core/api/generated';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface OutcomeCountsProps {
  counts: Pick<ImportSummary, 'createdCount' | 'duplicateCount' | 'skippedCount'>;
  createdLabel: string;
}

export function OutcomeCounts({counts, createdLabel}: OutcomeCountsProps): ReactElement {
  const {t, i18n} = useTranslation('imports');
  const {tw} = useTheme();
  const figures = [
    {label: createdLabel, count: counts.createdCount},
    {label: t('counts.duplicate'), count: counts.duplicateCount},
    {label: t('counts.skipped'), count: counts.skippedCount},
  ];
  return (
    <View style={tw`flex-row`}>
      {figures.map(({label, count}, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={tw.style('flex-1 items-center', index > 0 && 'border-l border-border')}>
          <AppText isTabular variant="heading" color={count > 0 ? 'text' : 'secondary'}>
            {count.toLocaleString(i18n.language)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
