import {format} from 'date-fns/format';
import {formatDistanceToNowStrict} from 'date-fns/formatDistanceToNowStrict';
import {isThisYear} from 'date-fns/isThisYear';

import {i18n} from '../i18n';

const MINUTE_MS = 60_000;

/** Formats a past instant as "just now" or "2 days ago". */
export function formatTimeAgo(instant: Date | string): string {
  if (Date.now() - new Date(instant).getTime() < MINUTE_MS) {
    return i18n.t('dates.justNow');
  }
  return formatDistanceToNowStrict(instant, {addSuffix: true, roundingMethod: 'floor'});
}

/** Formats as "8 Jan", with the year when it is not the current one. */
export function formatShortDate(instant: Date | string): string {
  return format(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats as "0:15" or "1:02:45". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
