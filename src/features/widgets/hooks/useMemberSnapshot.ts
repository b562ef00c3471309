import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';

import {useGetTodayCountsQuery} from '@core/api/generated';
import type {CardListQuery} from '@core/applications/cardList';
import {countApplications, useBoardSummary} from '@core/applications/useBoardSummary';
import {useCardList} from '@core/applications/useCardList';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useMonthMeetings} from '@features/calendar';
import {useUnreadMessageCount} from '@features/chats';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import type {WidgetSnapshot} from '@shared/types/platform/widgets';

import {buildMemberSnapshot} from '../services/widgetSnapshot';

const DAY_CHECK_INTERVAL_MS = 60_000;
const MEETING_DAY_COUNT = 14;

// These equal the unfiltered deck's queries, so the two share their requests.
const NEW_CARDS_QUERY: CardListQuery = {stage: 'new', sort: 'score'};
const SUMMARY_QUERY: CardListQuery = {};

export function useMemberSnapshot(): WidgetSnapshot {
  const firstDay = startOfDay(useCurrentTime(DAY_CHECK_INTERVAL_MS));
  const endDay = addDays(firstDay, MEETING_DAY_COUNT);
  const {meetings, getMonthStatus} = useMonthMeetings(firstDay, endDay);
  const areMeetingsLoaded = getMonthStatus(firstDay).isLoaded && getMonthStatus(endDay).isLoaded;
  const newCards = useCardList(NEW_CARDS_QUERY).currentData;
  const summary = useBoardSummary(SUMMARY_QUERY);
  const todayCounts = useGetTodayCountsQuery().currentData;
  const unreadCount = useUnreadMessageCount();
  const user = useCurrentUser();

  return buildMemberSnapshot({
    newCards,
    newCount: summary && countApplications(summary, 'new'),
    meetings: areMeetingsLoaded ? meetings : undefined,
    meetingsFromMs: firstDay.getTime(),
    meetingsUntilMs: endDay.getTime(),
    todayCounts,
    unreadCount,
    userId: user.id,
  });
}
