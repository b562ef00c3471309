import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PeriodFigures} from '@core/api/generated';
import {AppText, Badge, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {
  compareCounts,
  compareDecisionTimes,
  comparePoints,
  formatHours,
  type FigureChange,
} from '../services/figureChanges';

const NO_VALUE = '–';

interface FigureTileProps {
  label: string;
  value: string;
  change: FigureChange | null;
}

function FigureTile({label, value, change}: FigureTileProps): ReactElement {
  const {t} = useTranslation('analytics');
  const {tw} = useTheme();
  return (
    <Card
      accessible
      aria-label={joinDetails(`${label}: ${value}`, change && t('change', {change: change.label}))}
      style={tw`py-3`}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <AppText variant="title">{value}</AppText>
        {change && (
          <Badge label={change.label} tone={change.isImprovement ? 'success' : 'warning'} />
        )}
      </View>
    </Card>
  );
}

interface PeriodsProps {
  current: PeriodFigures;
  previous: PeriodFigures;
}

export function HeadlineTiles({current, previous}: PeriodsProps): ReactElement {
  const {t, i18n} = useTranslation('analytics');
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`flex-1`}>
        <FigureTile
          label={t('applications')}
          value={current.applicationCount.toLocaleString(i18n.language)}
          change={compareCounts(current.applicationCount, previous.applicationCount)}
        />
      </View>
      <View style={tw`flex-1`}>
        <FigureTile
          label={t('averageScore')}
          value={String(current.averageScore ?? NO_VALUE)}
          change={comparePoints(current.averageScore, previous.averageScore)}
        />
      </View>
    </View>
  );
}

export function DecisionTimeTile({current, previous}: PeriodsProps): ReactElement {
  const {t} = useTranslation('analytics');
  const hours = current.medianDecisionHours;
  return (
    <FigureTile
      label={t('decisionTime')}
      value={hours === null ? NO_VALUE : formatHours(hours)}
      change={compareDecisionTimes(hours, previous.medianDecisionHours)}
    />
  );
}
