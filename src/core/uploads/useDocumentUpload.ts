import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LocalFile} from '@shared/types/platform/files';

import {useToast} from '../toasts/useToast';
import {useFileActions} from './useFileActions';
import {useFileUpload} from './useFileUpload';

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

export interface DocumentUpload extends UploadState {
  fileName: string;
  pickAndUpload: (target: UploadTarget) => Promise<void>;
}

/** Picks a document, uploads it, has the caller attach it, and reports the outcome. */
export function useDocumentUpload(): DocumentUpload {
  const {t} = useTranslation('applications');
  const {showToast, showError} = useToast();
  const {pickDocument} = useFileActions();
  const {progress, uploadFile, cancelUpload} = useFileUpload('document');
  const [fileName, setFileName] = useState('');
  const [isAttaching, setIsAttaching] = useState(false);

  async function pickAndUpload({confirmFile, attachUpload}: UploadTarget): Promise<void> {
    const file = await pickDocument();
    if (!file || (confirmFile && !(await confirmFile(file)))) {
      return;
    }
    setFileName(file.name);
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

  return {fileName, progress: isAttaching ? 1 : progress, cancelUpload, pickAndUpload};
}
