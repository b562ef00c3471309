import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@core/api/QueryView';
import {Screen} from '@shared/components';
import type {ScreenProps, StackRoutes} from '@shared/types/routes';

import {CardsSkeleton} from '../components/CardsSkeleton';
import {MeetingForm} from '../components/MeetingForm';
import {useMeeting} from '../hooks/useMeeting';
import {useNewMeeting} from '../hooks/useNewMeeting';

interface NewMeetingProps {
  params: StackRoutes['MeetingForm'];
}

function NewMeeting({params}: NewMeetingProps): ReactElement {
  const {t} = useTranslation('calendar');
  const meeting = useNewMeeting(params);
  if (meeting) {
    return <MeetingForm isNew meeting={meeting} />;
  }
  return (
    <Screen header="close" title={t('newMeeting')}>
      <CardsSkeleton />
    </Screen>
  );
}

interface ExistingMeetingProps {
  meetingId: string;
}

function ExistingMeeting({meetingId}: ExistingMeetingProps): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useMeeting(meetingId);
  if (query.currentData) {
    return <MeetingForm isNew={false} meeting={query.currentData} />;
  }
  return (
    <Screen header="close" title={t('form.editTitle')}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function MeetingFormScreen({route: {params}}: ScreenProps<'MeetingForm'>): ReactElement {
  return params?.meetingId ? (
    <ExistingMeeting meetingId={params.meetingId} />
  ) : (
    <NewMeeting params={params} />
  );
}
