import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch} from '@core/store/hooks';
import {Button, Screen, ScrollContent} from '@shared/components';

import {useRecorderActions} from '../hooks/useRecorderActions';
import {
  discardPendingRecording,
  retryPendingRecording,
  type PendingRecording,
} from '../services/pendingRecordings';
import {RecordingHeading} from './RecordingHeading';
import {StatusCard} from './StatusCard';

const APPEARANCE_BY_STATE = {
  waiting: {icon: 'cloud-off', tone: 'warning'},
  uploading: {icon: 'cloud-upload', tone: 'primary'},
  upload_failed: {icon: 'circle-alert', tone: 'danger'},
} as const;

export function PendingRecordingView({recording}: {recording: PendingRecording}): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {confirmDiscard} = useRecorderActions();
  const {id, state, progress} = recording;

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) {
      navigation.goBack();
      dispatch(discardPendingRecording(id));
    }
  }

  return (
    <Screen>
      <ScrollContent>
        <RecordingHeading recording={recording} />
        <StatusCard
          {...APPEARANCE_BY_STATE[state]}
          title={t(`status.${state}.title`)}
          message={t(`status.${state}.message`)}
          progress={state === 'uploading' ? progress : undefined}>
          {state === 'upload_failed' && (
            <Button
              label={t('common:actions.retry')}
              onPress={() => dispatch(retryPendingRecording(id))}
            />
          )}
        </StatusCard>
        <Button variant="danger" label={t('recorder.discard')} onPress={handleDiscard} />
      </ScrollContent>
    </Screen>
  );
}
