import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTranscribeRecordingMutation, type RecordingDetail} from '@core/api/generated';
import {useAiConsent} from '@core/consent/useAiConsent';
import {useToast} from '@core/toasts/useToast';
import {Button} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';

import {StatusCard} from './StatusCard';

function getStepName(recording: RecordingDetail): 'preparing' | 'transcribing' | 'summarizing' {
  if (!recording.playbackUrl) {
    return 'preparing';
  }
  return recording.progress < 1 ? 'transcribing' : 'summarizing';
}

/** Explains why a recording has no summary, with the action that leads to one. */
export function ProcessingStatus({recording}: {recording: RecordingDetail}): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const {showError} = useToast();
  const {requestConsent} = useAiConsent();
  const [transcribeRecording, {isLoading}] = useTranscribeRecordingMutation();

  async function requestTranscription(): Promise<void> {
    // Until the audio is playable, only decoding is retried, which is no AI feature.
    if (!recording.playbackUrl || (await requestConsent())) {
      await transcribeRecording({recordingId: recording.id}).unwrap().catch(showError);
    }
  }

  const buttonProps = {isLoading, onPress: requestTranscription};
  if (recording.failure) {
    return (
      <StatusCard
        icon="circle-alert"
        tone="danger"
        title={t('status.failedTitle')}
        message={t(`errors.${recording.failure}`, {limitMin: LIMITS.recordingSec / 60})}>
        <Button label={t('common:actions.retry')} {...buttonProps} />
      </StatusCard>
    );
  }
  if (recording.state === 'untranscribed') {
    return (
      <StatusCard
        icon="sparkles"
        title={t('status.untranscribedTitle')}
        message={t('status.untranscribedMessage')}>
        <Button label={t('status.transcribe')} {...buttonProps} />
      </StatusCard>
    );
  }
  if (recording.state === 'processing') {
    return (
      <StatusCard
        icon="audio-lines"
        title={t(`status.${getStepName(recording)}`)}
        message={t('status.processingMessage')}
        progress={recording.progress}
      />
    );
  }
  return (
    <StatusCard
      icon="mic-off"
      tone="neutral"
      title={t('status.silentTitle')}
      message={t('status.silentMessage')}
    />
  );
}
