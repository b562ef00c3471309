import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {isSameDay} from 'date-fns/isSameDay';
import range from 'lodash-es/range';
import unionBy from 'lodash-es/unionBy';

import {combineDayAndTime, formatDayKey} from '@shared/utils/days';

import type {Frequency, MeetingItem, SeriesScope} from '../api/generated';

const MAX_OCCURRENCE_COUNT = 53;
const UUID_GROUP_MODULUS = 0x10000;

export type MeetingEdits = Partial<
  Pick<
    MeetingItem,
    | 'title'
    | 'startAt'
    | 'durationMin'
    | 'applicationId'
    | 'application'
    | 'attendeeIds'
    | 'invitesFounders'
    | 'location'
    | 'notes'
    | 'reminderMin'
  >
>;

export interface CreateMeetingPayload {
  meeting: MeetingItem;
}

export interface CancelMeetingPayload {
  /** The meeting as the user saw it; its `version` lets the server detect a conflict. */
  meeting: MeetingItem;
  changeId: string;
  scope: SeriesScope;
}

export interface UpdateMeetingPayload extends CancelMeetingPayload {
  edits: MeetingEdits;
}

export type MeetingChange =
  | {kind: 'createMeeting'; payload: CreateMeetingPayload}
  | {kind: 'updateMeeting'; payload: UpdateMeetingPayload}
  | {kind: 'cancelMeeting'; payload: CancelMeetingPayload};

function addPeriods(startAt: string, frequency: Frequency, periodCount: number): string {
  if (frequency === 'monthly') {
    return addMonths(startAt, periodCount).toISOString();
  }
  return addWeeks(startAt, frequency === 'biweekly' ? 2 * periodCount : periodCount).toISOString();
}

/** Adds `index` to the second group of `seriesId`, as the server's `derive_occurrence_id` does. */
function deriveOccurrenceId(seriesId: string, index: number): string {
  const [firstGroup, secondGroup = '', ...laterGroups] = seriesId.split('-');
  const sum = (parseInt(secondGroup, 16) + index) % UUID_GROUP_MODULUS;
  return [firstGroup, sum.toString(16).padStart(4, '0'), ...laterGroups].join('-');
}

function expandSeries(meeting: MeetingItem): MeetingItem[] {
  const {recurrence} = meeting;
  if (!recurrence) {
    return [meeting];
  }
  return range(MAX_OCCURRENCE_COUNT)
    .map(index => ({
      ...meeting,
      id: deriveOccurrenceId(meeting.id, index),
      seriesId: meeting.id,
      occurrenceIndex: index,
      startAt: addPeriods(meeting.startAt, recurrence.frequency, index),
    }))
    .filter(({startAt}) => formatDayKey(startAt) <= recurrence.untilDate);
}

function computeMovedStart(target: MeetingItem, {meeting, edits}: UpdateMeetingPayload): string {
  if (!edits.startAt || !meeting.recurrence) {
    return edits.startAt ?? target.startAt;
  }
  if (isSameDay(edits.startAt, meeting.startAt)) {
    return combineDayAndTime(target.startAt, edits.startAt).toISOString();
  }
  const periodCount = target.occurrenceIndex - meeting.occurrenceIndex;
  return addPeriods(edits.startAt, meeting.recurrence.frequency, periodCount);
}

export function isTargetOfChange(target: MeetingItem, {kind, payload}: MeetingChange): boolean {
  const {meeting} = payload;
  if (target.id === meeting.id) {
    return true;
  }
  const coversFollowing = kind === 'createMeeting' || payload.scope === 'following';
  return (
    coversFollowing &&
    target.seriesId === (meeting.seriesId ?? meeting.id) &&
    target.occurrenceIndex > meeting.occurrenceIndex
  );
}

/** Predicts the server's result, in the device's time zone. Applying it twice changes nothing. */
export function applyMeetingChange(meetings: MeetingItem[], change: MeetingChange): MeetingItem[] {
  if (change.kind === 'createMeeting') {
    return unionBy(meetings, expandSeries(change.payload.meeting), 'id');
  }
  return unionBy(meetings, [change.payload.meeting], 'id').map(meeting => {
    if (!isTargetOfChange(meeting, change)) {
      return meeting;
    }
    if (change.kind === 'cancelMeeting') {
      return {...meeting, isCancelled: true};
    }
    const startAt = computeMovedStart(meeting, change.payload);
    return {...meeting, ...change.payload.edits, startAt};
  });
}
