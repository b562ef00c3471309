import {useState} from 'react';

import {useAttachFundDocumentMutation, type DocumentKind} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {useFileActions} from '@core/uploads/useFileActions';
import {useFileUpload} from '@core/uploads/useFileUpload';

export interface DocumentAttachment {
  fileName: string;
  /** From 0 to 1 during the transfer, otherwise null. */
  progress: number | null;
  isSaving: boolean;
  attachDocument: (kind: DocumentKind) => Promise<void>;
  cancelUpload: () => void;
}

export function useDocumentAttachment(applicationId: string): DocumentAttachment {
  const {pickDocument} = useFileActions();
  const {showError} = useToast();
  const {progress, uploadFile, cancelUpload} = useFileUpload('document');
  const [attachFundDocument, {isLoading: isSaving}] = useAttachFundDocumentMutation();
  const [fileName, setFileName] = useState('');

  async function attachDocument(kind: DocumentKind): Promise<void> {
    const file = await pickDocument();
    if (!file) {
      return;
    }
    setFileName(file.name);
    try {
      const uploadId = await uploadFile(file);
      if (uploadId) {
        await attachFundDocument({applicationId, fundDocumentCreate: {uploadId, kind}}).unwrap();
      }
    } catch (error) {
      showError(error);
    }
  }

  return {fileName, progress, isSaving, attachDocument, cancelUpload};
}
