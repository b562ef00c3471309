import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {Button, IconButton} from '@shared/components';

interface RecordButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  meeting: MeetingItem;
  isIconOnly?: boolean;
}

export function RecordButton({
  meeting,
  isIconOnly = false,
  ...buttonProps
}: RecordButtonProps): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();

  function openRecorder(): void {
    const {id: meetingId, application, title} = meeting;
    navigation.navigate('Recorder', {meetingId, applicationId: application?.id, title});
  }

  return isIconOnly ? (
    <IconButton icon="mic" variant="tinted" label={t('record')} onPress={openRecorder} />
  ) : (
    <Button icon="mic" label={t('record')} onPress={openRecorder} {...buttonProps} />
  );
}
