import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  useUploadRequestedDocumentMutation,
  type FileLink,
  type FounderDocumentRequest,
} from '@core/api/generated';
import {useDocumentUpload} from '@core/uploads/useDocumentUpload';
import {useFileActions} from '@core/uploads/useFileActions';
import {
  ActionSheet,
  AppText,
  Badge,
  Button,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {describeFile} from '@shared/utils/files';

import type {ApplicationProps} from './ApplicationProps';
import {UploadProgress} from './UploadProgress';

interface RequestRowProps {
  request: FounderDocumentRequest;
  isUploading: boolean;
  onUpload: () => void;
}

function OpenRequestRow({request, isUploading, onUpload}: RequestRowProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const {name, note, reviewNote, dueDate} = request;
  const warning = reviewNote
    ? t('requests.askedAgain', {note: reviewNote})
    : dueDate && t('requests.due', {date: formatShortDate(parseISO(dueDate))});
  // Not a `ListRow`, which would cut off the fund's note.
  return (
    <View style={tw`flex-row items-center gap-3 py-3`}>
      <IconTile icon="file-up" tone="warning" />
      <View style={tw`flex-1`}>
        <AppText weight="medium">{name}</AppText>
        {note ? (
          <AppText variant="caption" color="secondary">
            {note}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="caption" weight="medium" color="warning">
            {warning}
          </AppText>
        ) : null}
      </View>
      <Button
        isCompact
        label={t('requests.upload')}
        aria-label={t('requests.uploadLabel', {name})}
        disabled={isUploading}
        onPress={onUpload}
      />
    </View>
  );
}

interface AnsweredRequestRowProps extends RequestRowProps {
  file: FileLink;
}

function AnsweredRequestRow({
  request,
  file,
  isUploading,
  onUpload,
}: AnsweredRequestRowProps): ReactElement {
  const {t} = useTranslation('founder');
  const {openFile} = useFileActions();
  const {isOpen, onOpen, onClose} = useDisclosure();
  const isAccepted = request.status === 'accepted';
  const tone = isAccepted ? 'success' : 'primary';
  return (
    <>
      <ListRow
        title={request.name}
        subtitle={describeFile(file)}
        icon="file-check"
        tone={tone}
        trailing={
          <Badge tone={tone} label={t(isAccepted ? 'requests.accepted' : 'requests.uploaded')} />
        }
        disabled={isUploading}
        onPress={isAccepted ? () => openFile(file) : onOpen}
      />
      <ActionSheet
        title={request.name}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          {title: t('documents.open'), icon: 'eye', onPress: () => openFile(file)},
          {title: t('documents.replace'), icon: 'refresh-cw', onPress: onUpload},
        ]}
      />
    </>
  );
}

function RequestRow({request}: Pick<RequestRowProps, 'request'>): ReactElement {
  const [uploadRequestedDocument] = useUploadRequestedDocumentMutation();
  const {pickAndUpload, ...uploadState} = useDocumentUpload();

  function attachUpload(uploadId: string): Promise<unknown> {
    return uploadRequestedDocument({
      requestId: request.id,
      requestedFileUpload: {uploadId},
    }).unwrap();
  }

  const rowProps = {
    request,
    isUploading: uploadState.progress !== null,
    onUpload: () => pickAndUpload({attachUpload}),
  };
  return (
    <>
      {request.file && request.status !== 'requested' ? (
        <AnsweredRequestRow {...rowProps} file={request.file} />
      ) : (
        <OpenRequestRow {...rowProps} />
      )}
      <UploadProgress {...uploadState} />
    </>
  );
}

export function RequestedDocuments({application}: ApplicationProps): ReactElement | null {
  const {t} = useTranslation('founder');
  if (application.documentRequests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('requests.title')} />
      <RowGroup>
        {application.documentRequests.map(request => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </>
  );
}
