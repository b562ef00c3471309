import {addYears} from 'date-fns/addYears';

import type {MeetingItem, Recurrence} from '@core/api/generated';
import type {MeetingEdits} from '@core/meetings/meetingChanges';
import {LIMITS} from '@shared/constants/limits.config';
import {i18n} from '@shared/i18n';
import {formatDayKey} from '@shared/utils/days';

const MAX_LOCATION_LENGTH = 2000;

function validateLength(text: string, limit: number): string | undefined {
  return text.trim().length > limit ? i18n.t('validation.maxLength', {limit}) : undefined;
}

export function validateTitle(title: string): string | undefined {
  return title.trim() ? validateLength(title, LIMITS.nameLength) : i18n.t('validation.required');
}

export function validateLocation(location: string): string | undefined {
  return validateLength(location, MAX_LOCATION_LENGTH);
}

export function validateNotes(notes: string): string | undefined {
  return validateLength(notes, LIMITS.textLength);
}

export function getLatestUntilDate(startAt: string): Date {
  return addYears(startAt, 1);
}

export function validateRecurrence(
  recurrence: Recurrence | null | undefined,
  startAt: string,
): string | undefined {
  if (!recurrence) {
    return undefined;
  }
  if (recurrence.untilDate < formatDayKey(startAt)) {
    return i18n.t('form.untilTooEarly', {ns: 'calendar'});
  }
  if (recurrence.untilDate > formatDayKey(getLatestUntilDate(startAt))) {
    return i18n.t('form.untilTooLate', {ns: 'calendar'});
  }
}

/** The first error among the fields that the form shows as rows. */
export function validateOptions(values: MeetingItem, edits: MeetingEdits): string | undefined {
  return (
    validateLocation(values.location) ??
    validateNotes(values.notes) ??
    validateRecurrence(edits.recurrence, values.startAt)
  );
}
