import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDeleteFundDocumentMutation, type DocumentItem} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {Badge, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';

import {FileRow} from './FileRow';

interface DocumentRowProps {
  applicationId: string;
  document: DocumentItem;
  isAccepted: boolean;
}

export function DocumentRow({applicationId, document, isAccepted}: DocumentRowProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const {tw} = useTheme();
  const confirmRemoval = useConfirmedRemoval();
  const [deleteFundDocument, {isLoading}] = useDeleteFundDocumentMutation();
  const {id: documentId, file, kind, isFromFund, createdAt} = document;

  if (!isFromFund) {
    const badge = isAccepted ? (
      <Badge tone="success" label={t('requests.statuses.accepted')} />
    ) : undefined;
    return (
      <FileRow file={file} kind={kind} details={formatShortDate(createdAt)} trailing={badge} />
    );
  }
  return (
    <View style={tw`flex-row items-center`}>
      <View style={tw`flex-1`}>
        <FileRow file={file} kind={kind} details={t('documents.fundOnly')} trailing={null} />
      </View>
      <IconButton
        variant="plain"
        icon="trash-2"
        color="secondary"
        label={t('documents.delete', {name: file.name})}
        disabled={isLoading}
        onPress={() =>
          confirmRemoval({
            title: t('documents.deleteTitle'),
            message: t('documents.deleteMessage', {name: file.name}),
            confirmLabel: t('common:actions.delete'),
            onConfirm: () => deleteFundDocument({applicationId, documentId}).unwrap(),
          })
        }
        style={tw`-mr-3`}
      />
    </View>
  );
}
