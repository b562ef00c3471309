import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  useAttachFundDocumentMutation,
  type ApplicationCard,
  type DocumentKind,
} from '@core/api/generated';
import {useFounderRoute} from '@core/applications/useFounderRoute';
import type {DocumentUpload} from '@core/uploads/useDocumentUpload';
import {
  AppText,
  Button,
  Card,
  IconButton,
  IconTile,
  OptionSheet,
  ProgressBar,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {DOCUMENT_KIND_STYLES, DOCUMENT_KINDS} from '../documents.config';

interface DocumentActionsProps {
  card: ApplicationCard;
  upload: DocumentUpload;
}

export function DocumentActions({card, upload}: DocumentActionsProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const kindSheet = useDisclosure();
  const openFounderRoute = useFounderRoute(card);
  const [attachFundDocument] = useAttachFundDocumentMutation();
  const {fileName, progress, pickAndUpload, cancelUpload} = upload;

  function attachDocument(kind: DocumentKind): void {
    pickAndUpload({
      attachUpload: uploadId =>
        attachFundDocument({applicationId: card.id, fundDocumentCreate: {uploadId, kind}}).unwrap(),
    });
  }

  return (
    <>
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        <Button
          isCompact
          variant="tinted"
          icon="file-plus"
          label={t('documents.request')}
          onPress={() => openFounderRoute('DocumentRequestForm')}
          style={tw`grow`}
        />
        <Button
          isCompact
          variant="secondary"
          icon="paperclip"
          label={t('documents.attach')}
          disabled={progress !== null}
          onPress={kindSheet.onOpen}
          style={tw`grow`}
        />
      </View>
      {progress !== null && (
        <Card style={tw`flex-row items-center gap-3 py-3`}>
          <IconTile icon="upload" />
          <View style={tw`flex-1 gap-1.5`}>
            <AppText weight="medium" numberOfLines={1}>
              {fileName}
            </AppText>
            <ProgressBar progress={progress} label={t('documents.uploading', {name: fileName})} />
          </View>
          <IconButton
            icon="x"
            label={t('documents.cancelUpload')}
            disabled={progress === 1}
            onPress={cancelUpload}
          />
        </Card>
      )}
      <OptionSheet
        {...kindSheet}
        title={t('documents.kindTitle')}
        options={DOCUMENT_KINDS.map(kind => ({
          value: kind,
          label: t(`documents.kinds.${kind}`),
          leading: <IconTile {...DOCUMENT_KIND_STYLES[kind]} />,
        }))}
        onSelect={attachDocument}
      />
    </>
  );
}
