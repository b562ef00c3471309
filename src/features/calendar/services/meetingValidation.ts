import {addYears} from 'date-fns/addYears';

import type {MeetingItem} from '@core/api/generated';
import {LIMITS} from '@shared/constants/limits.config';
import {i18n} from '@shared/i18n';
import {formatDayKey} from '@shared/utils/days';

const MAX_LOCATION_LENGTH = 2000;

type MeetingErrors = Partial<Record<'location' | 'notes' | 'untilDate', string>>;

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

function validateUntilDate(untilDate: string, startAt: string): string | undefined {
  if (untilDate < formatDayKey(startAt)) {
    return i18n.t('form.untilTooEarly', {ns: 'calendar'});
  }
  if (untilDate > formatDayKey(getLatestUntilDate(startAt))) {
    return i18n.t('form.untilTooLate', {ns: 'calendar'});
  }
}

/** The errors of the fields that the form shows as rows. */
export function validateOptions(meeting: MeetingItem): MeetingErrors {
  const newRecurrence = meeting.seriesId === null ? meeting.recurrence : null;
  return {
    location: validateLocation(meeting.location),
    notes: validateNotes(meeting.notes),
    untilDate: newRecurrence
      ? validateUntilDate(newRecurrence.untilDate, meeting.startAt)
      : undefined,
  };
}
