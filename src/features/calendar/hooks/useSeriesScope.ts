import {useState} from 'react';

import type {MeetingItem, SeriesScope} from '@core/api/generated';

type ScopeCallback = (scope: SeriesScope) => void;

export interface SeriesScopePrompt {
  isOpen: boolean;
  onClose: () => void;
  onSelect: ScopeCallback;
}

interface SeriesScopeChoice {
  /** Calls `applyChange` at once for a single meeting, and after the user's choice for a series. */
  requestScope: (meeting: MeetingItem, applyChange: ScopeCallback) => void;
  scopePrompt: SeriesScopePrompt;
}

export function useSeriesScope(): SeriesScopeChoice {
  const [request, setRequest] = useState<{applyChange: ScopeCallback}>();
  return {
    requestScope: ({seriesId}, applyChange) =>
      seriesId ? setRequest({applyChange}) : applyChange('single'),
    scopePrompt: {
      isOpen: request !== undefined,
      onClose: () => setRequest(undefined),
      onSelect: scope => request?.applyChange(scope),
    },
  };
}
