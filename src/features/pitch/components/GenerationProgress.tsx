import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import type {FounderPitch} from '@core/api/generated';
import {AppText, Icon, ProgressBar, RowGroup} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {PitchBanner} from './PitchBanner';

const STEPS = ['queued', 'website', 'storyboard', 'render', 'verify'] as const;

interface StepRowProps {
  label: string;
  isDone: boolean;
  isCurrent: boolean;
  /** From 0 to 1, for a step that reports it. */
  progress?: number;
}

function StepRow({label, isDone, isCurrent, progress}: StepRowProps): ReactElement {
  const {colors, tw} = useTheme();
  const hasProgress = isCurrent && progress !== undefined;
  return (
    <View accessible aria-label={label} aria-busy={isCurrent} style={tw`gap-2.5 py-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        {isCurrent ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon
            name={isDone ? 'circle-check' : 'circle'}
            color={isDone ? 'successFill' : 'border'}
          />
        )}
        <AppText
          weight={isCurrent ? 'semibold' : 'regular'}
          color={isDone || isCurrent ? 'text' : 'secondary'}
          style={tw`flex-1`}>
          {label}
        </AppText>
        {hasProgress && (
          <AppText variant="caption" color="secondary" isTabular>
            {Math.round(progress * 100)}%
          </AppText>
        )}
      </View>
      {hasProgress && <ProgressBar progress={progress} style={tw`ml-8`} />}
    </View>
  );
}

interface GenerationProgressProps {
  pitch: FounderPitch;
}

export function GenerationProgress({pitch}: GenerationProgressProps): ReactElement {
  const {t} = useTranslation('pitch');
  const currentIndex = STEPS.indexOf(pitch.step ?? 'queued');
  return (
    <>
      <PitchBanner icon="sparkles" title={t('progress.title')} body={t('progress.body')} />
      <RowGroup>
        {STEPS.map((step, index) => (
          <StepRow
            key={step}
            label={t(`progress.steps.${step}`)}
            isDone={index < currentIndex}
            isCurrent={index === currentIndex}
            progress={step === 'render' ? pitch.renderProgress : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
