import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import type {AgentStep, AgentThread} from '@core/api/generated';
import {AppText, Icon, ProgressBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const SPINNER_STYLE = {transform: [{scale: 0.8}]};

function StepRow({step, isCurrent}: {step: AgentStep; isCurrent: boolean}): ReactElement {
  const {colors, tw} = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <View style={tw`size-5 items-center justify-center`}>
        {isCurrent ? (
          <ActivityIndicator aria-hidden color={colors.primary} style={SPINNER_STYLE} />
        ) : (
          <Icon
            name={step.done ? 'circle-check' : 'circle'}
            size={16}
            color={step.done ? 'successFill' : 'border'}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color={step.done || isCurrent ? 'text' : 'secondary'}
        style={tw`flex-1`}>
        {step.text}
      </AppText>
    </View>
  );
}

interface ThreadProgressProps {
  thread: AgentThread;
}

export function ThreadProgress({thread}: ThreadProgressProps): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const {title, steps, progress} = thread;
  const doneCount = steps.filter(step => step.done).length;
  const isDone = doneCount === steps.length;
  return (
    <View style={tw`gap-2 py-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText weight="semibold" style={tw`flex-1`}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" isTabular>
          {isDone ? t('run.done') : t('run.stepCount', {doneCount, stepCount: steps.length})}
        </AppText>
      </View>
      <ProgressBar
        label={title}
        progress={progress}
        color={isDone ? 'successFill' : 'primaryFill'}
      />
      <View style={tw`gap-1.5`}>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} isCurrent={index === doneCount} />
        ))}
      </View>
    </View>
  );
}
