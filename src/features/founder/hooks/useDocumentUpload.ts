import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@core/toasts/useToast';
import {useFileActions} from '@core/uploads/useFileActions';
import {useFileUpload} from '@core/uploads/useFileUpload';
import type {LocalFile} from '@shared/types/platform/files';

interface UploadTarget {
  /** Resolves to false to leave the picked file unsent. */
  confirmFile?: (file: LocalFile) => Promise<boolean>;
  attachUpload: (uploadId: string) => Promise<unknown>;
}

export interface UploadState {
  /** From 0 to 1 until the file is attached, otherwise null. */
  progress: number | null;
  cancelUpload: () => void;
}

interface DocumentUpload extends UploadState {
  pickAndUpload: (target: UploadTarget) => Promise<void>;
}

export function useDocumentUpload(): DocumentUpload {
  const {t} = useTranslation('founder');
  const {showToast, showError} = useToast();
  const {pickDocument} = useFileActions();
  const {progress, uploadFile, cancelUpload} = useFileUpload('document');
  const [isAttaching, setIsAttaching] = useState(false);

  async function pickAndUpload({confirmFile, attachUpload}: UploadTarget): Promise<void> {
    const file = await pickDocument();
    if (!file || (confirmFile && !(await confirmFile(file)))) {
      return;
    }
    try {
      const uploadId = await uploadFile(file);
      if (uploadId) {
        setIsAttaching(true);
        await attachUpload(uploadId);
        showToast(t('documents.uploaded', {name: file.name}));
      }
    } catch (error) {
      showError(error);
    }
    setIsAttaching(false);
  }

  return {progress: isAttaching ? 1 : progress, cancelUpload, pickAndUpload};
}
