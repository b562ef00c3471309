import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteRecordingMutation, type RecordingDetail} from '@core/api/generated';
import {ApplicationPickerSheet} from '@core/applications/ApplicationPickerSheet';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {useToast} from '@core/toasts/useToast';
import {ActionSheet, IconButton, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {useApplicationLink} from '../hooks/useApplicationLink';
import {RenameForm} from './RenameForm';

export function RecordingMenu({recording}: {recording: RecordingDetail}): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const confirmRemoval = useConfirmedRemoval();
  const {showToast} = useToast();
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const picker = useDisclosure();
  const linkApplication = useApplicationLink(recording.id);
  const [deleteRecording] = useDeleteRecordingMutation();
  const {application, meetingId, canDelete} = recording;

  function handleDelete(): Promise<void> {
    return confirmRemoval({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      async onConfirm() {
        await deleteRecording({recordingId: recording.id}).unwrap();
        navigation.goBack();
        showToast(t('detail.deleted'));
      },
    });
  }

  return (
    <>
      <IconButton icon="ellipsis" label={t('common:actions.moreActions')} onPress={menu.onOpen} />
      <ActionSheet
        {...menu}
        actions={[
          {icon: 'pencil', title: t('detail.rename'), onPress: renameSheet.onOpen},
          {
            icon: 'link',
            title: t(application ? 'detail.changeApplication' : 'recorder.linkApplication'),
            onPress: picker.onOpen,
          },
          meetingId !== null && {
            icon: 'calendar',
            title: t('detail.openMeeting'),
            onPress: () => navigation.navigate('Meeting', {meetingId}),
          },
          canDelete && {
            icon: 'trash-2',
            title: t('detail.delete'),
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      <Sheet {...renameSheet} title={t('detail.rename')}>
        <RenameForm recording={recording} onSaved={renameSheet.onClose} />
      </Sheet>
      <ApplicationPickerSheet {...picker} selectedId={application?.id} onSelect={linkApplication} />
    </>
  );
}
