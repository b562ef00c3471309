import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isTomorrow} from 'date-fns/isTomorrow';
import {isYesterday} from 'date-fns/isYesterday';

import type {Frequency, MeetingItem} from '@core/api/generated';
import {i18n} from '@shared/i18n';
import {MINUTES_PER_HOUR} from '@shared/utils/days';

const t = i18n.getFixedT(null, 'calendar');

const URL_WITH_SCHEME = /^https?:\/\/./i;
const HOST_WITH_PATH = /^[a-z\d.-]+\.[a-z]{2,}\/./i;

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('duration.minutes', {minutes});
  }
  return minutes === 0 ? t('duration.hours', {hours}) : t('duration.both', {hours, minutes});
}

export function getMinutesUntil(startAt: string, currentTime: number): number {
  return differenceInMinutes(startAt, currentTime, {roundingMethod: 'ceil'});
}

function findRelativeDayName(day: Date | string): string | undefined {
  if (isToday(day)) {
    return i18n.t('dates.today');
  }
  if (isTomorrow(day)) {
    return i18n.t('dates.tomorrow');
  }
  return isYesterday(day) ? i18n.t('dates.yesterday') : undefined;
}

/** Formats as "Today" or "Thu 14 Jan". */
export function formatShortDay(day: Date | string): string {
  return findRelativeDayName(day) ?? format(day, isThisYear(day) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats as "Thursday 14 January", with the year when it is not the current one. */
export function formatLongDay(day: Date | string): string {
  return format(day, isThisYear(day) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** Formats as "Today, Tuesday 12" or "Thursday 14 January". */
export function formatDayHeading(day: Date): string {
  const dayName = findRelativeDayName(day);
  return dayName ? `${dayName}, ${format(day, 'EEEE d')}` : formatLongDay(day);
}

export function describeFrequency(frequency: Frequency, startAt: string): string {
  return t(`repeat.${frequency}`, {weekday: format(startAt, 'EEEE')});
}

export function describeReminder(reminderMin: number | null): string {
  return reminderMin === null
    ? t('reminder.none')
    : t('reminder.before', {duration: formatMinutes(reminderMin)});
}

/** Drops a final "with Acme", for use beside the application's name. */
export function getShortTitle({title, application}: MeetingItem): string {
  const suffix = application && t('titles.suffix', {name: application.name});
  return suffix && title.endsWith(suffix) ? title.slice(0, -suffix.length) : title;
}

export function formatZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the first web address in `location`, which may be pasted text or lack its scheme. */
export function findCallUrl(location: string): string | undefined {
  const url = location
    .split(/[\s<>()]+/)
    .find(word => URL_WITH_SCHEME.test(word) || HOST_WITH_PATH.test(word))
    ?.replace(/[.,;]$/, '');
  return url && !URL_WITH_SCHEME.test(url) ? `https://${url}` : url;
}

export function describeLocation(location: string): string {
  return findCallUrl(location) ? t('videoCall') : location;
}
