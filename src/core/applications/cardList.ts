import orderBy from 'lodash-es/orderBy';
import uniqBy from 'lodash-es/uniqBy';

import type {ApplicationCard, ApplicationPage, ListApplicationsApiArg} from '../api/generated';
import type {QueuedOperation} from '../offlineQueue/queueSlice';
import type {ReceivedCard} from './receivedCardsSlice';
import {isStageOperation, resolveCard} from './resolveCard';
import type {CountedCard} from './reviewSlice';

export type CardListQuery = Omit<ListApplicationsApiArg, 'cursor' | 'limit'>;

export interface CardPage extends ApplicationPage {
  /** The device's time when the page was requested; the page may lack any later change. */
  requestedAt: number;
}

// Each gives the value by which the list descends.
const SORT_VALUE_GETTERS = {
  score: (card: ApplicationCard) => card.scoreTotal,
  newest: (card: ApplicationCard) => Date.parse(card.createdAt),
  oldest: (card: ApplicationCard) => -Date.parse(card.createdAt),
  recently_moved: (card: ApplicationCard) => Date.parse(card.stageChangedAt),
};

function isAccepted(value: string | null, acceptedValues: string[] = []): boolean {
  return (
    acceptedValues.length === 0 ||
    acceptedValues.some(acceptedValue => acceptedValue.toLowerCase() === value?.toLowerCase())
  );
}

export function matchesQuery(card: CountedCard, query: CardListQuery): boolean {
  return (
    (!query.stage || card.stage === query.stage) &&
    (!query.leadManagerId || card.leadManagerId === query.leadManagerId) &&
    (!query.fitsThesis || card.thesisFit === 'fits') &&
    card.scoreTotal >= (query.minScore ?? 0) &&
    isAccepted(card.sector, query.sectors) &&
    isAccepted(card.round, query.rounds) &&
    isAccepted(card.country, query.countries)
  );
}

/** Returns the list as it is now: the fetched pages, corrected by later and pending changes. */
export function buildCardList(
  query: CardListQuery,
  pages: CardPage[],
  receivedCards: Record<string, ReceivedCard>,
  operations: QueuedOperation[],
): ApplicationCard[] {
  const fetchedCards = pages.flatMap(page => page.items);
  const requestedAt = pages[0]?.requestedAt ?? 0;
  const pendingIds = new Set(
    operations.filter(isStageOperation).map(({payload}) => payload.applicationId),
  );
  const changedCards = Object.values(receivedCards)
    .filter(({card, receivedAt}) => receivedAt >= requestedAt || pendingIds.has(card.id))
    .map(({card}) => card);

  const getSortValue = SORT_VALUE_GETTERS[query.sort ?? 'score'];
  const lastFetchedCard = pages.at(-1)?.nextCursor ? fetchedCards.at(-1) : undefined;
  const minLoadedValue = lastFetchedCard ? getSortValue(lastFetchedCard) : -Infinity;
  const cards = uniqBy([...fetchedCards, ...changedCards], card => card.id)
    .map(card => resolveCard(card, receivedCards[card.id], operations))
    .filter(card => matchesQuery(card, query) && getSortValue(card) >= minLoadedValue);
  return orderBy(cards, [getSortValue, 'id'], ['desc', query.sort === 'oldest' ? 'asc' : 'desc']);
}
