import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FunnelStep} from '@core/api/generated';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {comparePoints} from '../services/figureChanges';
import {BarRow} from './BarRow';
import {ChartCard} from './ChartCard';

interface FunnelChartProps {
  steps: FunnelStep[];
  previousSteps: FunnelStep[];
  total: number;
}

export function FunnelChart({steps, previousSteps, total}: FunnelChartProps): ReactElement {
  const {t} = useTranslation(['analytics', 'common']);
  const {tw} = useTheme();
  const [caption, setCaption] = useState<string>();

  function describeStep({stage, count, conversionPercent}: FunnelStep): string {
    const previousPercent = previousSteps.find(step => step.stage === stage)?.conversionPercent;
    const change = comparePoints(conversionPercent, previousPercent ?? null);
    return joinDetails(
      t('reached', {count, total, stage: t(`common:stages.${stage}`)}),
      change && t('conversionChange', {change: change.label}),
    );
  }

  return (
    <ChartCard title={t('conversion')} caption={caption}>
      {steps.map(({stage, count, conversionPercent}) => (
        <BarRow
          key={stage}
          label={t(`common:stages.${stage}`)}
          description={describeStep({stage, count, conversionPercent})}
          count={count}
          maxCount={total}
          color="primaryFill"
          barHeight={20}
          onSelect={setCaption}
          trailing={
            <AppText isTabular variant="caption" color="secondary" style={tw`min-w-11 text-right`}>
              {conversionPercent !== null && `${conversionPercent}%`}
            </AppText>
          }
        />
      ))}
    </ChartCard>
  );
}
