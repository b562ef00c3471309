import {i18n} from '@shared/i18n';

const MAX_HOURS_SHOWN = 48;

export interface FigureChange {
  label: string;
  isImprovement: boolean;
}

export function formatHours(hours: number): string {
  if (hours < 1) {
    return i18n.t('analytics:minutes', {count: Math.max(1, Math.round(hours * 60))});
  }
  return hours < MAX_HOURS_SHOWN
    ? i18n.t('analytics:hours', {count: Math.round(hours)})
    : i18n.t('analytics:days', {count: Number((hours / 24).toFixed(1))});
}

function describeDifference(difference: number, unit: string): FigureChange | null {
  if (difference === 0) {
    return null;
  }
  return {
    label: `${difference > 0 ? '+' : '−'}${Math.abs(difference)}${unit}`,
    isImprovement: difference > 0,
  };
}

export function compareCounts(current: number, previous: number): FigureChange | null {
  return previous === 0
    ? null
    : describeDifference(Math.round((100 * (current - previous)) / previous), '%');
}

export function comparePoints(
  current: number | null,
  previous: number | null,
): FigureChange | null {
  return current === null || previous === null ? null : describeDifference(current - previous, '');
}

export function compareDecisionTimes(
  currentHours: number | null,
  previousHours: number | null,
): FigureChange | null {
  if (currentHours === null || previousHours === null) {
    return null;
  }
  const savedMinutes = Math.round((previousHours - currentHours) * 60);
  if (savedMinutes === 0) {
    return null;
  }
  const time = formatHours(Math.abs(savedMinutes) / 60);
  const isImprovement = savedMinutes > 0;
  return {
    label: i18n.t(isImprovement ? 'analytics:faster' : 'analytics:slower', {time}),
    isImprovement,
  };
}
