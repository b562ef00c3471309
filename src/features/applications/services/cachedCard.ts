import {createSelector} from '@reduxjs/toolkit';
import maxBy from 'lodash-es/maxBy';

import type {CardPage} from '@core/applications/cardList';
import type {RootState} from '@core/store/types';

/** The newest card of an application in any cached list, event or write response. */
export const selectCachedCard = createSelector(
  [
    (state: RootState) => state.api.queries,
    (state: RootState, applicationId: string) => state.receivedCards[applicationId]?.card,
    (_state: RootState, applicationId: string) => applicationId,
  ],
  (queries, receivedCard, applicationId) => {
    const listedCards = Object.values(queries)
      .filter(entry => entry?.endpointName === 'listCardPages')
      // The store does not type the results of injected endpoints.
      .flatMap(entry => (entry?.data as {pages: CardPage[]} | undefined)?.pages ?? [])
      .flatMap(page => page.items.filter(card => card.id === applicationId));
    return maxBy(listedCards, card => card.version) ?? receivedCard;
  },
);
