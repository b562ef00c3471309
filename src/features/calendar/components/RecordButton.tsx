import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {Button} from '@shared/components';

interface RecordButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  meeting: MeetingItem;
}

export function RecordButton({meeting, ...buttonProps}: RecordButtonProps): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const params = {
    meetingId: meeting.id,
    applicationId: meeting.application?.id,
    title: meeting.title,
  };
  return (
    <Button
      icon="mic"
      label={t('record')}
      onPress={() => navigation.navigate('Recorder', params)}
      {...buttonProps}
    />
  );
}
