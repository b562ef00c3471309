import {daysInWeek} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSearchAvailabilityQuery, type Availability, type MeetingItem} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Callout, Chip} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';

import {useAttendees} from '../hooks/useAttendees';
import {hasEnded} from '../services/meetingDays';
import {getFirstName} from '../services/meetingText';

interface AvailabilityNoticeProps {
  meeting: MeetingItem;
  onSelectStart: (startAt: string) => void;
}

/** Says who is busy or off work and offers free times. It warns and never blocks a save. */
export function AvailabilityNotice({
  meeting,
  onSelectStart,
}: AvailabilityNoticeProps): ReactElement | null {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const user = useCurrentUser();
  const formatClock = useClockFormat();
  const {id, startAt, durationMin, attendeeIds} = meeting;
  const attendees = useAttendees(attendeeIds);
  const isPast = hasEnded(meeting, Date.now());
  const {data: availability, isError} = useSearchAvailabilityQuery(
    {startAt, durationMin, attendeeIds, ignoredMeetingId: id},
    {skip: isPast},
  );
  const isAlone = attendeeIds.every(attendeeId => attendeeId === user.id);

  function getName(userId: string): string {
    const name = attendees.find(attendee => attendee.id === userId)?.name ?? '';
    return userId === user.id ? t('availability.you') : getFirstName(name);
  }

  function formatNearbyTime(instant: string): string {
    const dayCount = differenceInCalendarDays(instant, startAt);
    const day = format(instant, dayCount < daysInWeek ? 'EEE' : 'd MMM');
    return dayCount === 0 ? formatClock(instant) : `${day} ${formatClock(instant)}`;
  }

  function describeProblem({busyAttendees, offHoursUserIds}: Availability): string {
    const sentences = busyAttendees.map(({userId, busyUntil}) =>
      t(userId === user.id ? 'availability.youAreBusy' : 'availability.busy', {
        name: getName(userId),
        time: formatNearbyTime(busyUntil),
      }),
    );
    const names = offHoursUserIds.map(getName).join(', ');
    return sentences.join(' ') || (names && t('availability.offHours', {names}));
  }

  if (isPast || isError) {
    return <Callout tone="neutral" message={t(`availability.${isPast ? 'past' : 'unknown'}`)} />;
  }
  const problem = availability && describeProblem(availability);
  if (!problem) {
    return null;
  }
  const isBusy = availability.busyAttendees.length > 0;
  const offer = t(isAlone ? 'availability.youAreFreeAt' : 'availability.teamFreeAt');
  return (
    <Callout
      tone={isBusy ? 'warning' : 'neutral'}
      icon={isBusy ? 'triangle-alert' : 'moon'}
      title={problem}
      message={availability.suggestions.length > 0 ? offer : t('availability.noFreeTime')}>
      <View style={tw`mt-1.5 flex-row flex-wrap gap-1.5`}>
        {availability.suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={formatNearbyTime(suggestion)}
            onPress={() => onSelectStart(suggestion)}
          />
        ))}
      </View>
    </Callout>
  );
}
