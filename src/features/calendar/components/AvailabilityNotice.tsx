import {daysInWeek} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Availability, MeetingItem} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Callout, Chip} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';

import {useAttendeeNames} from '../hooks/useAttendeeNames';

interface AvailabilityNoticeProps {
  meeting: MeetingItem;
  availability: Availability;
  onSelectStart: (startAt: string) => void;
}

/** Says who is busy or off work and offers free times. It warns and never blocks a save. */
export function AvailabilityNotice({
  meeting: {startAt, attendeeIds},
  availability,
  onSelectStart,
}: AvailabilityNoticeProps): ReactElement | null {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const user = useCurrentUser();
  const formatClock = useClockFormat();
  const formatNames = useAttendeeNames();
  const isAlone = attendeeIds.every(attendeeId => attendeeId === user.id);

  function formatNearbyTime(instant: string): string {
    const dayCount = differenceInCalendarDays(instant, startAt);
    const day = format(instant, dayCount < daysInWeek ? 'EEE' : 'd MMM');
    return dayCount === 0 ? formatClock(instant) : `${day} ${formatClock(instant)}`;
  }

  function describeProblem({busyAttendees, offHoursUserIds}: Availability): string {
    const sentences = busyAttendees.map(({userId, busyUntil}) =>
      t(userId === user.id ? 'availability.youAreBusy' : 'availability.busy', {
        name: formatNames([userId]),
        time: formatNearbyTime(busyUntil),
      }),
    );
    const names = formatNames(offHoursUserIds);
    const offHoursText = t(isAlone ? 'availability.yourOffHours' : 'availability.offHours', {
      names,
    });
    return sentences.join(' ') || (names && offHoursText);
  }

  const problem = describeProblem(availability);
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
