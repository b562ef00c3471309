import {format} from 'date-fns/format';
import {set} from 'date-fns/set';
import {startOfDay} from 'date-fns/startOfDay';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Formats the device-local date as "2027-01-28". */
export function formatDayKey(instant: Date | string | number): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the wall-clock minutes after midnight, which skip or repeat on a clock change. */
export function getMinuteOfDay(instant: Date | string | number): number {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

export function setMinuteOfDay(day: Date | string | number, minutes: number): Date {
  return set(startOfDay(day), {hours: 0, minutes});
}

export function combineDayAndTime(day: Date | string, time: Date | string): Date {
  return setMinuteOfDay(day, getMinuteOfDay(time));
}

/** For formatting or picking a time alone; its date has no clock change in any zone. */
export function buildTimeOfDay(minutes: number): Date {
  return new Date(2020, 5, 15, 0, minutes);
}
