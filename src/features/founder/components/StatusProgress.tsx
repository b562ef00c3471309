import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Stage} from '@core/api/generated';
import {useTheme} from '@shared/hooks/useTheme';

const PROGRESS_STAGES: Stage[] = ['new', 'in_review', 'pipeline', 'portfolio'];

interface StatusProgressProps {
  stage: Stage;
}

export function StatusProgress({stage}: StatusProgressProps): ReactElement | null {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  if (stage === 'passed') {
    return null;
  }
  const step = PROGRESS_STAGES.indexOf(stage) + 1;
  const fillClass = stage === 'portfolio' ? 'bg-success-fill' : 'bg-primary-fill';
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', {step, stepCount: PROGRESS_STAGES.length})}
      style={tw`flex-row gap-1`}>
      {PROGRESS_STAGES.map((name, index) => (
        <View
          key={name}
          style={tw.style('h-[5px] flex-1 rounded-full', index < step ? fillClass : 'bg-muted')}
        />
      ))}
    </View>
  );
}
