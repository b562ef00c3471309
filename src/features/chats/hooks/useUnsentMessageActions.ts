import {useTranslation} from 'react-i18next';

import {operationRetried} from '@core/offlineQueue/queueSlice';
import {dropOperation} from '@core/offlineQueue/queueThunks';
import {useAppDispatch} from '@core/store/hooks';
import {uploadUpdated} from '@core/uploads/uploadsSlice';
import {cancelBackgroundUpload} from '@core/uploads/uploadThunks';
import {useConfirm} from '@shared/components';

import type {ThreadMessage} from '../services/threadMessages';

interface UnsentMessageActions {
  retryMessage: () => void;
  discardMessage: () => Promise<void>;
  cancelUpload: () => void;
}

export function useUnsentMessageActions(message: ThreadMessage): UnsentMessageActions {
  const {t} = useTranslation(['chats', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {kind, operation, upload} = message;

  function retryMessage(): void {
    if (operation) {
      dispatch(operationRetried(operation.id));
    } else if (upload) {
      dispatch(uploadUpdated({id: upload.id, error: null}));
    }
  }

  function cancelUpload(): void {
    if (upload) {
      dispatch(cancelBackgroundUpload(upload));
    }
  }

  async function discardMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t(kind === 'text' ? 'discard.text' : 'discard.attachment'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed && operation) {
      dispatch(dropOperation(operation));
    } else if (isConfirmed) {
      cancelUpload();
    }
  }

  return {retryMessage, discardMessage, cancelUpload};
}
