import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFileActions} from '@core/uploads/useFileActions';
import {ActionSheet, IconButton, useConfirm} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';
import type {LocalFile} from '@shared/types/platform/files';
import {describeFile} from '@shared/utils/files';

interface AttachButtonProps {
  recipientName: string;
  onAttach: (file: LocalFile) => void;
}

export function AttachButton({recipientName, onAttach}: AttachButtonProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const sheet = useDisclosure();
  const requestConfirmation = useConfirm();
  const {pickDocument, pickImage} = useFileActions();

  // System pickers return on the first tap, and a sent file cannot be taken back.
  async function confirmAttachment(file: LocalFile | null): Promise<void> {
    if (!file) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('composer.confirmTitle', {name: recipientName}),
      message: `${file.name}\n${describeFile(file)}`,
      confirmLabel: t('composer.sendFile'),
    });
    if (isConfirmed) {
      onAttach(file);
    }
  }

  return (
    <>
      <IconButton
        icon="plus"
        variant="plain"
        color="secondary"
        size={46}
        label={t('composer.attach')}
        onPress={sheet.onOpen}
        style={tw`-mr-2`}
      />
      <ActionSheet
        {...sheet}
        title={t('composer.attach')}
        actions={[
          {
            icon: 'image',
            tone: 'accent',
            title: t('photo'),
            subtitle: t('composer.photoHelp'),
            onPress: () => pickImage().then(confirmAttachment),
          },
          {
            icon: 'file-text',
            tone: 'primary',
            title: t('composer.file'),
            subtitle: t('composer.fileHelp', {limitMb: LIMITS.fileSizeMb.document}),
            onPress: () => pickDocument().then(confirmAttachment),
          },
        ]}
      />
    </>
  );
}
