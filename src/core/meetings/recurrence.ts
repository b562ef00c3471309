import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import range from 'lodash-es/range';

import {formatDayKey} from '@shared/utils/days';

import type {Frequency, MeetingItem} from '../api/generated';

const MAX_OCCURRENCE_COUNT = 53;
const UUID_GROUP_MODULUS = 0x10000;

export function addPeriods(startAt: string, frequency: Frequency, periodCount: number): string {
  if (frequency === 'monthly') {
    return addMonths(startAt, periodCount).toISOString();
  }
  return addWeeks(startAt, frequency === 'biweekly' ? 2 * periodCount : periodCount).toISOString();
}

/** Adds `index` to the second group of `baseId`, as the server's `derive_occurrence_id` does. */
function deriveOccurrenceId(baseId: string, index: number): string {
  const [firstGroup, secondGroup = '', ...laterGroups] = baseId.split('-');
  const sum = (parseInt(secondGroup, 16) + index) % UUID_GROUP_MODULUS;
  return [firstGroup, sum.toString(16).padStart(4, '0'), ...laterGroups].join('-');
}

/** The occurrences that the rule of `meeting` puts after it, with ids derived from `baseId`. */
export function buildLaterOccurrences(meeting: MeetingItem, baseId: string): MeetingItem[] {
  const {recurrence} = meeting;
  if (!recurrence) {
    return [];
  }
  return range(1, MAX_OCCURRENCE_COUNT)
    .map(index => ({
      ...meeting,
      id: deriveOccurrenceId(baseId, index),
      occurrenceIndex: meeting.occurrenceIndex + index,
      startAt: addPeriods(meeting.startAt, recurrence.frequency, index),
    }))
    .filter(({startAt}) => formatDayKey(startAt) <= recurrence.untilDate);
}

export function markAsFirstOccurrence(meeting: MeetingItem): MeetingItem {
  return {...meeting, seriesId: meeting.recurrence && meeting.id, occurrenceIndex: 0};
}
