import {selectFilters} from '@core/applications/reviewSlice';
import {countApplications, useBoardSummary} from '@core/applications/useBoardSummary';
import {useAppSelector} from '@core/store/hooks';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {countDecisions, type DecisionCounts} from '../services/todayDecisions';

const DAY_CHECK_INTERVAL_MS = 60_000;

interface DeckCounts extends DecisionCounts {
  newCount: number;
}

export function useDeckCounts(): DeckCounts | undefined {
  const summary = useBoardSummary(useAppSelector(selectFilters));
  const currentTime = useCurrentTime(DAY_CHECK_INTERVAL_MS);
  return (
    summary && {
      newCount: countApplications(summary, 'new'),
      ...countDecisions(summary.ownChanges, currentTime),
    }
  );
}
