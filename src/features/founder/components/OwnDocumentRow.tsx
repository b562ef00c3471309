import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteFounderDocumentMutation, type FounderDocument} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {useFileActions} from '@core/uploads/useFileActions';
import {ActionSheet, Icon, ListRow} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {describeFile} from '@shared/utils/files';
import {joinDetails} from '@shared/utils/text';

import {useAddDocument} from '../hooks/useAddDocument';
import type {ApplicationProps} from './ApplicationProps';
import {UploadProgress} from './UploadProgress';

interface OwnDocumentRowProps extends ApplicationProps {
  document: FounderDocument;
}

export function OwnDocumentRow({application, document}: OwnDocumentRowProps): ReactElement {
  const {t} = useTranslation(['founder', 'common']);
  const confirmRemoval = useConfirmedRemoval();
  const {openFile} = useFileActions();
  const {isOpen, onOpen, onClose} = useDisclosure();
  const {addDocument, ...uploadState} = useAddDocument(application);
  const [deleteDocument, {isLoading: isDeleting}] = useDeleteFounderDocumentMutation();
  const {id: documentId, kind, file} = document;

  function confirmAndDelete(): Promise<void> {
    return confirmRemoval({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage', {fund: application.fund.name, name: file.name}),
      confirmLabel: t('common:actions.delete'),
      onConfirm: () => deleteDocument({applicationId: application.id, documentId}).unwrap(),
    });
  }

  return (
    <>
      <ListRow
        title={file.name}
        subtitle={joinDetails(kind !== 'other' && t(`documents.kinds.${kind}`), describeFile(file))}
        icon={kind === 'deck' ? 'presentation' : 'file-text'}
        tone="primary"
        trailing={<Icon name="ellipsis" color="secondary" />}
        disabled={isDeleting || uploadState.progress !== null}
        onPress={onOpen}
      />
      <UploadProgress {...uploadState} />
      <ActionSheet
        title={file.name}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          {title: t('documents.open'), icon: 'eye', onPress: () => openFile(file)},
          kind === 'deck' && {
            title: t('documents.replace'),
            icon: 'refresh-cw',
            onPress: () => addDocument(kind),
          },
          {
            title: t('common:actions.delete'),
            icon: 'trash-2',
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
    </>
  );
}
