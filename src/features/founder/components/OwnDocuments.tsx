import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow, OptionSheet, RowGroup, SectionHeader} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {useAddDocument} from '../hooks/useAddDocument';
import {listUnrequestedDocuments} from '../services/documents';
import type {ApplicationProps} from './ApplicationProps';
import {OwnDocumentRow} from './OwnDocumentRow';
import {UploadProgress} from './UploadProgress';

const KIND_OPTIONS = [
  {value: 'deck', icon: 'presentation'},
  {value: 'financial_model', icon: 'chart-line'},
  {value: 'cap_table', icon: 'chart-pie'},
  {value: 'other', icon: 'file-text'},
] as const;

export function OwnDocuments({application}: ApplicationProps): ReactElement {
  const {t} = useTranslation('founder');
  const {isOpen, onOpen, onClose} = useDisclosure();
  const {addDocument, ...uploadState} = useAddDocument(application);
  return (
    <>
      <SectionHeader title={t('documents.title')} />
      <RowGroup>
        {listUnrequestedDocuments(application).map(document => (
          <OwnDocumentRow key={document.id} application={application} document={document} />
        ))}
        <View>
          <ListRow
            title={t('documents.add')}
            icon="plus"
            tone="neutral"
            disabled={uploadState.progress !== null}
            onPress={onOpen}
          />
          <UploadProgress {...uploadState} />
        </View>
      </RowGroup>
      <OptionSheet
        title={t('documents.add')}
        options={KIND_OPTIONS.map(option => ({
          ...option,
          label: t(`documents.kinds.${option.value}`),
        }))}
        isOpen={isOpen}
        onClose={onClose}
        onSelect={addDocument}
      />
    </>
  );
}
