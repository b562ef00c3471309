import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {Avatar, ListRow, Logo, RowGroup, SectionHeader} from '@shared/components';
import {formatShortDate} from '@shared/utils/dates';

import {useAttendees} from '../hooks/useAttendees';
import {describeFrequency, describeReminder} from '../services/meetingText';

interface MeetingFactsProps {
  meeting: MeetingItem;
}

/** Who attends, how the meeting repeats and its reminder. */
export function MeetingFacts({meeting}: MeetingFactsProps): ReactElement {
  const {t} = useTranslation('calendar');
  const attendees = useAttendees(meeting.attendeeIds);
  const {application, recurrence} = meeting;
  return (
    <>
      <SectionHeader title={t('detail.people')} />
      <RowGroup>
        {attendees.map(attendee => (
          <ListRow
            key={attendee.id}
            leading={<Avatar person={attendee} />}
            title={attendee.name}
            value={attendee.id === meeting.organizerId ? t('detail.organizer') : undefined}
          />
        ))}
        {application && (
          <ListRow
            leading={<Logo name={application.name} url={application.logoUrl} size={28} />}
            title={t('detail.founders', {name: application.name})}
            value={t(meeting.invitesFounders ? 'detail.invited' : 'detail.notInvited')}
          />
        )}
      </RowGroup>
      <RowGroup>
        {recurrence && (
          <ListRow
            icon="repeat"
            title={describeFrequency(recurrence.frequency, meeting.startAt)}
            value={t('repeat.untilDate', {date: formatShortDate(parseISO(recurrence.untilDate))})}
          />
        )}
        <ListRow
          icon="bell"
          title={t('reminder.title')}
          value={describeReminder(meeting.reminderMin)}
        />
      </RowGroup>
    </>
  );
}
