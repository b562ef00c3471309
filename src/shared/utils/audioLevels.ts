import clamp from 'lodash-es/clamp';
import times from 'lodash-es/times';

export const METER_INTERVAL_SEC = 0.1;

const SILENCE_DECIBELS = -55;

/** Maps dBFS to a level from 0 to 1, squared so that room noise stays near 0. */
export function convertDecibelsToLevel(decibels: number): number {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1) ** 2;
}

/** Stretches or thins out `levels` to `count` values. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return times(count, index => levels[Math.floor((index * levels.length) / count)] ?? 0);
}
