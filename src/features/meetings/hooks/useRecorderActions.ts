import {useTranslation} from 'react-i18next';

import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {useConfirm} from '@shared/components';

import {saveRecording} from '../services/recorderThunks';

interface RecorderActions {
  /** Resolves to whether the recording was handed to the uploader. */
  saveSession: () => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
}

export function useRecorderActions(): RecorderActions {
  const {t} = useTranslation(['meetings', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {showError, showToast} = useToast();

  async function saveSession(): Promise<boolean> {
    const hasAudio = await dispatch(saveRecording()).catch(showError);
    if (hasAudio === false) {
      showToast(t('recorder.nothingRecorded'), 'info');
    }
    return hasAudio === true;
  }

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('recorder.discardTitle'),
      message: t('recorder.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
  }

  return {saveSession, confirmDiscard};
}
