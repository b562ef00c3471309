import {useTranslation} from 'react-i18next';

import {
  useAddFounderDocumentMutation,
  type DocumentKind,
  type FounderApplicationDetail,
} from '@core/api/generated';
import {useDocumentUpload, type UploadState} from '@core/uploads/useDocumentUpload';
import {useConfirm} from '@shared/components';

import {listUnrequestedDocuments} from '../services/documents';

interface AddDocument extends UploadState {
  addDocument: (kind: DocumentKind) => Promise<void>;
}

/** Adds a document that the fund has not asked for. A deck replaces the current one. */
export function useAddDocument(application: FounderApplicationDetail): AddDocument {
  const {t} = useTranslation('founder');
  const requestConfirmation = useConfirm();
  const [addFounderDocument] = useAddFounderDocumentMutation();
  const {pickAndUpload, ...uploadState} = useDocumentUpload();

  async function confirmReplacement(kind: DocumentKind, fileName: string): Promise<boolean> {
    const deck = listUnrequestedDocuments(application).find(document => document.kind === 'deck');
    if (kind !== 'deck' || !deck) {
      return true;
    }
    return requestConfirmation({
      title: t('documents.replaceDeckTitle'),
      message: t('documents.replaceDeckMessage', {name: fileName, previousName: deck.file.name}),
      confirmLabel: t('documents.replace'),
    });
  }

  function addDocument(kind: DocumentKind): Promise<void> {
    return pickAndUpload({
      confirmFile: file => confirmReplacement(kind, file.name),
      attachUpload: uploadId =>
        addFounderDocument({
          applicationId: application.id,
          founderDocumentCreate: {uploadId, kind},
        }).unwrap(),
    });
  }

  return {...uploadState, addDocument};
}
