import {isSameDay} from 'date-fns/isSameDay';
import {isToday} from 'date-fns/isToday';
import {isValid} from 'date-fns/isValid';
import {max} from 'date-fns/max';
import {parseISO} from 'date-fns/parseISO';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';

import type {ApplicationCard, MeetingItem} from '@core/api/generated';
import type {StackRoutes} from '@shared/types/routes';
import {MINUTES_PER_HOUR, setMinuteOfDay} from '@shared/utils/days';

const FALLBACK_START_MINUTE = 10 * MINUTES_PER_HOUR;

type FormParams = NonNullable<StackRoutes['MeetingForm']>;

/** Route params can come from a deep link, so they may not be dates. */
function parseDateParam(text = ''): Date | undefined {
  const date = parseISO(text);
  return isValid(date) ? date : undefined;
}

/** A meeting with founders starts tomorrow at the earliest, which gives them notice. */
export function getEarliestStart({applicationId, day}: FormParams): Date {
  const firstDay = parseDateParam(day) ?? (applicationId ? startOfTomorrow() : new Date());
  return isToday(firstDay)
    ? roundToNearestMinutes(new Date(), {nearestTo: 30, roundingMethod: 'ceil'})
    : firstDay;
}

export function chooseStart(params: FormParams, earliestStart: Date, firstFreeAt?: string): Date {
  const requestedStart = parseDateParam(params.startAt);
  if (requestedStart) {
    return requestedStart;
  }
  if (firstFreeAt && (!params.day || isSameDay(firstFreeAt, earliestStart))) {
    return new Date(firstFreeAt);
  }
  return max([earliestStart, setMinuteOfDay(earliestStart, FALLBACK_START_MINUTE)]);
}

/** Links `card`; the founders of a private application cannot be invited. */
export function buildApplicationEdits(
  card: ApplicationCard | null,
  invitesFounders: boolean,
): Pick<MeetingItem, 'applicationId' | 'application' | 'invitesFounders'> {
  return {
    applicationId: card?.id ?? null,
    application: card && {id: card.id, name: card.name, logoUrl: card.logoUrl},
    invitesFounders: invitesFounders && card?.isPrivate === false,
  };
}
