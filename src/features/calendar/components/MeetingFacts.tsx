import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {Avatar, ListRow, Logo, RowGroup, SectionHeader} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {useAttendees} from '../hooks/useAttendees';
import {describeFrequency, describeReminder, formatZoneName} from '../services/meetingText';

interface MeetingFactsProps {
  meeting: MeetingItem;
}

/** Who attends, how the meeting repeats and its reminder. */
export function MeetingFacts({meeting}: MeetingFactsProps): ReactElement {
  const {t} = useTranslation('calendar');
  const attendees = useAttendees(meeting.attendeeIds);
  const {application, recurrence, timeZone} = meeting;
  const isInOtherZone = timeZone !== usePlatform().device.getTimeZone();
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
      {!meeting.isCancelled && (
        <RowGroup>
          {recurrence && (
            <ListRow
              icon="repeat"
              title={describeFrequency(recurrence.frequency, meeting.startAt)}
              subtitle={joinDetails(
                t('repeat.untilDate', {date: formatShortDate(parseISO(recurrence.untilDate))}),
                isInOtherZone && t('repeat.zone', {zone: formatZoneName(timeZone)}),
              )}
            />
          )}
          <ListRow
            icon="bell"
            title={t('reminder.title')}
            value={describeReminder(meeting.reminderMin)}
          />
        </RowGroup>
      )}
    </>
  );
}
