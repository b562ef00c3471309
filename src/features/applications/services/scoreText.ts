import {daysInWeek} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

import type {ApplicationDetail} from '@core/api/generated';
import {i18n} from '@shared/i18n';
import {formatShortDate} from '@shared/utils/dates';

const RECENT_CHANGE_DAYS = 30;

interface ScoreChange {
  direction: 'up' | 'down';
  /** Such as "Up 3 since Friday". */
  text: string;
}

function describePeriod(changedAt: string, ageDays: number): string {
  if (ageDays <= 1) {
    return i18n.t(`applications:score.${ageDays === 1 ? 'sinceYesterday' : 'today'}`);
  }
  const day = ageDays < daysInWeek ? format(changedAt, 'EEEE') : formatShortDate(changedAt);
  return i18n.t('applications:score.since', {day});
}

export function getRecentScoreChange(detail: ApplicationDetail): ScoreChange | null {
  const {scoreTotal, previousScoreTotal, scoreChangedAt} = detail;
  if (scoreChangedAt === null || previousScoreTotal === null || previousScoreTotal === scoreTotal) {
    return null;
  }
  const ageDays = differenceInCalendarDays(new Date(), scoreChangedAt);
  if (ageDays > RECENT_CHANGE_DAYS) {
    return null;
  }
  const direction = scoreTotal > previousScoreTotal ? 'up' : 'down';
  const points = Math.abs(scoreTotal - previousScoreTotal);
  const period = describePeriod(scoreChangedAt, ageDays);
  return {direction, text: i18n.t(`applications:score.${direction}`, {points, period})};
}

export function describeScoreSource({scoreSource}: ApplicationDetail): string {
  return i18n.t(`applications:score.${scoreSource === 'platform' ? 'platform' : 'mean'}`);
}

export function describePercentile(percentile: number): string {
  if (percentile === 0 || percentile === 100) {
    return i18n.t(`applications:score.${percentile === 0 ? 'lowest' : 'highest'}`);
  }
  return i18n.t('applications:score.percentile', {percentile});
}
