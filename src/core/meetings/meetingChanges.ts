import {isSameDay} from 'date-fns/isSameDay';
import unionBy from 'lodash-es/unionBy';

import {combineDayAndTime, formatDayKey} from '@shared/utils/days';

import type {MeetingItem, Recurrence, SeriesScope} from '../api/generated';
import {addPeriods, buildLaterOccurrences, markAsFirstOccurrence} from './recurrence';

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
    | 'recurrence'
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
  /** True if the meeting existed only in the offline queue when it was edited. */
  isUnsent: boolean;
}

export type MeetingChange =
  | {kind: 'createMeeting'; payload: CreateMeetingPayload}
  | {kind: 'updateMeeting'; payload: UpdateMeetingPayload}
  | {kind: 'cancelMeeting'; payload: CancelMeetingPayload};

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
  if (kind !== 'createMeeting' && payload.scope === 'single') {
    return false;
  }
  // A new meeting or a new frequency starts a series that has the id of `meeting`.
  if (target.seriesId === meeting.id) {
    return true;
  }
  return (
    meeting.seriesId !== null &&
    target.seriesId === meeting.seriesId &&
    target.occurrenceIndex > meeting.occurrenceIndex
  );
}

/** An occurrence keeps notes that differ from those of the edited one. */
function applyEdits(target: MeetingItem, payload: UpdateMeetingPayload): MeetingItem {
  const {meeting, edits} = payload;
  const hasOwnNotes = target.id !== meeting.id && target.notes !== meeting.notes;
  return {
    ...target,
    ...edits,
    notes: hasOwnNotes ? target.notes : (edits.notes ?? target.notes),
    startAt: computeMovedStart(target, payload),
  };
}

function markAsCancelled(meeting: MeetingItem): MeetingItem {
  return {...meeting, isCancelled: true};
}

/** An occurrence on a date of the new rule is reused, and the others are cancelled. */
function restartSeries(targets: MeetingItem[], payload: UpdateMeetingPayload): MeetingItem[] {
  const first = markAsFirstOccurrence(applyEdits(payload.meeting, payload));
  const reusableTargets = targets.filter(({id, isCancelled}) => id !== first.id && !isCancelled);
  const laterOccurrences = buildLaterOccurrences({...first, notes: ''}, payload.changeId).map(
    occurrence => {
      const {seriesId, occurrenceIndex, startAt} = occurrence;
      const target = reusableTargets.find(other => isSameDay(other.startAt, startAt));
      return target
        ? {...applyEdits(target, payload), seriesId, occurrenceIndex, startAt}
        : occurrence;
    },
  );
  return unionBy([first], laterOccurrences, targets.map(markAsCancelled), 'id');
}

function changeSeriesEnd(
  targets: MeetingItem[],
  payload: UpdateMeetingPayload,
  {untilDate}: Recurrence,
): MeetingItem[] {
  const {meeting, changeId} = payload;
  const previousOccurrenceCount = buildLaterOccurrences(meeting, changeId).length;
  const template = {...applyEdits(meeting, payload), notes: ''};
  const addedOccurrences = buildLaterOccurrences(template, changeId).slice(previousOccurrenceCount);
  const editedTargets = targets
    .map(target => applyEdits(target, payload))
    .map(target => (formatDayKey(target.startAt) > untilDate ? markAsCancelled(target) : target));
  return unionBy(editedTargets, addedOccurrences, 'id');
}

function updateTargets(targets: MeetingItem[], payload: UpdateMeetingPayload): MeetingItem[] {
  const {recurrence} = payload.edits;
  if (recurrence === undefined) {
    return targets.map(target => applyEdits(target, payload));
  }
  return recurrence && recurrence.frequency === payload.meeting.recurrence?.frequency
    ? changeSeriesEnd(targets, payload, recurrence)
    : restartSeries(targets, payload);
}

/** Predicts the server's result, in the device's time zone. Applying it twice changes nothing. */
export function applyMeetingChange(meetings: MeetingItem[], change: MeetingChange): MeetingItem[] {
  const {meeting} = change.payload;
  if (change.kind === 'createMeeting') {
    const first = markAsFirstOccurrence(meeting);
    return unionBy(meetings, [first], buildLaterOccurrences(first, first.id), 'id');
  }
  const targets = unionBy(meetings, [meeting], 'id').filter(item => isTargetOfChange(item, change));
  const changedTargets =
    change.kind === 'cancelMeeting'
      ? targets.map(markAsCancelled)
      : updateTargets(targets, change.payload);
  return unionBy(changedTargets, meetings, 'id');
}
