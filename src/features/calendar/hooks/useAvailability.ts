import {useSearchAvailabilityQuery, type Availability} from '@core/api/generated';

import {hasEnded} from '../services/meetingDays';
import {validateRecurrence} from '../services/meetingValidation';
import type {MeetingFormState} from './useMeetingForm';

const SCHEDULE_FIELDS = ['startAt', 'durationMin', 'attendeeIds', 'recurrence'];

interface AvailabilityResult {
  availability: Availability | undefined;
  isPast: boolean;
  isError: boolean;
}

/** The later occurrences of a series are checked once an edit can affect them. */
export function useAvailability({values, edits}: MeetingFormState): AvailabilityResult {
  const {id, startAt, durationMin, attendeeIds, recurrence, timeZone} = values;
  const isPast = hasEnded(values, Date.now());
  const isRescheduled = SCHEDULE_FIELDS.some(field => field in edits);
  const checksSeries = recurrence && isRescheduled && !validateRecurrence(recurrence, startAt);
  const {data, isError} = useSearchAvailabilityQuery(
    {
      startAt,
      durationMin,
      attendeeIds,
      ignoredMeetingId: id,
      ...(checksSeries && {...recurrence, timeZone}),
    },
    {skip: isPast},
  );
  return {availability: isPast || isError ? undefined : data, isPast, isError};
}
