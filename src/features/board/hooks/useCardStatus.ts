import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isToday} from 'date-fns/isToday';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import type {Badge} from '@shared/components';

import {useUnsentStatus} from './useUnsentStatus';

const INACTIVITY_WARNING_DAYS = 14;

/** The one status that a board card shows. */
export function useCardStatus(
  card: ApplicationCard,
  nextMeetingTime: string | undefined,
): ComponentProps<typeof Badge> {
  const {t} = useTranslation('board', {keyPrefix: 'status'});
  const unsentStatus = useUnsentStatus(card.id);
  const inactiveDayCount = differenceInCalendarDays(Date.now(), card.lastActivityAt);

  if (unsentStatus) {
    return unsentStatus;
  }
  if (nextMeetingTime) {
    return {icon: 'calendar', tone: 'primary', label: nextMeetingTime};
  }
  if (card.openRequestName) {
    return {icon: 'file-text', label: t('requested', {name: card.openRequestName})};
  }
  if (inactiveDayCount >= INACTIVITY_WARNING_DAYS) {
    return {icon: 'clock', tone: 'warning', label: t('inactive', {count: inactiveDayCount})};
  }
  if (inactiveDayCount > 0) {
    return {label: t('inactive', {count: inactiveDayCount})};
  }
  if (isToday(card.stageChangedAt)) {
    return {label: t(card.latestChangeId ? 'movedToday' : 'arrivedToday')};
  }
  return {label: t('activeToday')};
}
