import {useNavigation} from '@react-navigation/native';
import partition from 'lodash-es/partition';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetOpenProposalQuery, type ApplicationCard, type MeetingItem} from '@core/api/generated';
import {SectionStatus} from '@core/api/SectionStatus';
import {useFounderRoute} from '@core/applications/useFounderRoute';
import {ListRow, RowGroup, SectionHeader} from '@shared/components';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {joinDetails} from '@shared/utils/text';

import {CLOCK_INTERVAL_MS} from '../calendar.config';
import {useApplicationMeetings} from '../hooks/useApplicationMeetings';
import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';
import {useSyncState} from '../hooks/useSyncState';
import {hasEnded} from '../services/meetingDays';
import {formatMinutes, getShortTitle} from '../services/meetingText';
import {DateTile} from './DateTile';
import {OpenProposalCard} from './OpenProposalCard';
import {SyncBadge} from './SyncBadge';

/** How many upcoming, and how many past, meetings are listed before "Show all". */
const COLLAPSED_ROW_COUNT = 2;

interface ApplicationMeetingRowProps {
  meeting: MeetingItem;
  isPast: boolean;
}

function ApplicationMeetingRow({meeting, isPast}: ApplicationMeetingRowProps): ReactElement {
  const navigation = useNavigation();
  const formatMeetingTime = useMeetingTimeFormat();
  const syncState = useSyncState(meeting);
  return (
    <ListRow
      leading={<DateTile instant={meeting.startAt} isPast={isPast} />}
      title={getShortTitle(meeting)}
      subtitle={joinDetails(formatMeetingTime(meeting.startAt), formatMinutes(meeting.durationMin))}
      trailing={syncState && <SyncBadge state={syncState} />}
      onPress={() => navigation.navigate('Meeting', {meetingId: meeting.id})}
    />
  );
}

interface ApplicationMeetingsProps {
  card: ApplicationCard;
}

/** An application's meetings and its open proposal, for fund members. */
export function ApplicationMeetings({card}: ApplicationMeetingsProps): ReactElement {
  const {t} = useTranslation('calendar');
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const openFounderRoute = useFounderRoute(card);
  const applicationId = card.id;
  const meetingsQuery = useApplicationMeetings(applicationId);
  const meetings = meetingsQuery.currentData;
  const proposal = useGetOpenProposalQuery({applicationId}).currentData?.proposal;
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const [past, upcoming] = partition(meetings, meeting => hasEnded(meeting, currentTime));
  const shownMeetings = [...upcoming.slice(0, rowLimit), ...past.reverse().slice(0, rowLimit)];

  return (
    <>
      <SectionHeader title={t('application.title')} />
      {proposal && <OpenProposalCard applicationId={applicationId} proposal={proposal} />}
      {!meetings && <SectionStatus query={meetingsQuery} />}
      {meetings && (meetings.length > 0 || !proposal) && (
        <RowGroup>
          {shownMeetings.map(meeting => (
            <ApplicationMeetingRow
              key={meeting.id}
              meeting={meeting}
              isPast={past.includes(meeting)}
            />
          ))}
          {shownMeetings.length < meetings.length && (
            <ListRow
              title={t('application.showAll', {count: meetings.length})}
              onPress={() => setRowLimit(Infinity)}
            />
          )}
          {!proposal && (
            <ListRow
              icon="calendar-clock"
              tone="primary"
              title={t('propose.title')}
              subtitle={t('propose.help')}
              onPress={() => openFounderRoute('ProposeTimes')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
