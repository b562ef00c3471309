import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@core/api/QueryView';
import {IconButton, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {CardsSkeleton} from '../components/CardsSkeleton';
import {MeetingDetails} from '../components/MeetingDetails';
import {useMeeting} from '../hooks/useMeeting';

export function MeetingScreen({route, navigation}: ScreenProps<'Meeting'>): ReactElement {
  const {t} = useTranslation('calendar');
  const {meetingId} = route.params;
  const query = useMeeting(meetingId);
  const editButton = (
    <IconButton
      icon="pencil"
      label={t('form.editTitle')}
      onPress={() => navigation.navigate('MeetingForm', {meetingId})}
    />
  );

  return (
    <Screen actions={query.currentData?.isCancelled === false && editButton}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {meeting => (
          <MeetingDetails
            meeting={meeting}
            isUnsent={query.isUnsent}
            refetchMeeting={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
