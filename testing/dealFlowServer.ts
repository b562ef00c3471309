import orderBy from 'lodash-es/orderBy';

import {buildErrorResponse, stubApi} from './apiServer';
import {buildCard, buildPage, buildUser, COLLEAGUE} from './builders';
import {emitEvent} from './FakeWebSocket';

const USER_ID = buildUser().id;

/** New applications whose scores descend in the order of `names`. */
export function buildRankedCards(...names) {
  return names.map((name, index) => buildCard({name, scoreTotal: 99 - index}));
}

/** Stubs the card, stage and summary routes with one shared, changing set of applications. */
export function stubDealFlow(initialCards, {pageSize = 50} = {}) {
  const cardsById = new Map(initialCards.map(card => [card.id, card]));
  const changesById = new Map();
  const responseDelays = {};

  function updateCard(id, fields) {
    const card = {...cardsById.get(id), ...fields, version: cardsById.get(id).version + 1};
    cardsById.set(id, card);
    return card;
  }

  function moveCard(id, stage, actorId, changeId) {
    const isTake = !['new', 'passed'].includes(stage);
    return updateCard(id, {
      stage,
      stageChangedAt: new Date().toISOString(),
      stageChangedById: actorId,
      latestChangeId: changeId,
      leadManagerId: cardsById.get(id).leadManagerId ?? (isTake ? actorId : null),
    });
  }

  function listCards({stage, minScore = 0, leadManagerId, sort}) {
    const cards = [...cardsById.values()]
      .filter(card => card.scoreTotal >= minScore && (!stage || card.stage === stage))
      .filter(card => !leadManagerId || card.leadManagerId === leadManagerId);
    return orderBy(cards, sort === 'newest' ? 'createdAt' : 'scoreTotal', 'desc');
  }

  function stubRoute(route, buildReply) {
    return stubApi(route, async request => {
      const reply = buildReply(request);
      await responseDelays[route];
      return reply;
    });
  }

  stubRoute('GET /board/filter-options', () => ({sectors: ['Climate'], countries: []}));
  stubRoute(
    'GET /applications/:id',
    ({params}) => cardsById.get(params.id) ?? buildErrorResponse(404, 'not_found'),
  );

  return {
    summaryRequests: stubRoute('GET /board/summary', ({query}) => ({
      totals: listCards(query).map(({stage, currency, askAmount}) => ({
        stage,
        currency,
        applicationCount: 1,
        askTotal: askAmount ?? 0,
      })),
      ownChanges: [...changesById.values()].filter(change => cardsById.has(change.applicationId)),
    })),
    listRequests: stubRoute('GET /applications', ({query}) => {
      const cards = listCards(query).filter(card => card.scoreTotal < (query.cursor ?? Infinity));
      const items = cards.slice(0, pageSize);
      return buildPage(items, cards.length > pageSize ? String(items.at(-1).scoreTotal) : null);
    }),
    moveRequests: stubRoute('PATCH /applications/:id', ({params, body}) => {
      const previousCard = cardsById.get(params.id);
      const {name, stage} = previousCard;
      if (stage !== body.expectedStage) {
        const details = {applicationName: name, stage, actorName: COLLEAGUE.name};
        return buildErrorResponse(409, 'stage_conflict', {details});
      }
      const card = moveCard(params.id, body.stage, USER_ID, body.changeId);
      changesById.set(body.changeId, {
        id: body.changeId,
        applicationId: card.id,
        fromStage: stage,
        toStage: card.stage,
        createdAt: card.stageChangedAt,
        previousCard,
      });
      return card;
    }),
    undoRequests: stubRoute('POST /stage-changes/:id/undo', ({params}) => {
      const {previousCard} = changesById.get(params.id);
      changesById.delete(params.id);
      return updateCard(previousCard.id, previousCard);
    }),
    reasonRequests: stubRoute('PUT /stage-changes/:id/pass-reason', ({params, body}) => {
      const card = listCards({}).find(({latestChangeId}) => latestChangeId === params.id);
      return updateCard(card.id, body);
    }),

    getCard: ({id}) => cardsById.get(id),
    deleteCard: ({id}) => cardsById.delete(id),
    updateCard: ({id}, fields) => updateCard(id, fields),
    moveAsColleague: ({id}, stage) => moveCard(id, stage, COLLEAGUE.id, `colleague-change-${id}`),

    /** Requests to `route` take effect at once, and are answered when the result is called. */
    delayResponses(route) {
      let releaseResponses;
      responseDelays[route] = new Promise(resolve => (releaseResponses = resolve));
      return releaseResponses;
    },

    /** Stores `card` and sends its realtime event. */
    async publishCard(card) {
      cardsById.set(card.id, card);
      await emitEvent({type: 'application.updated', application: card});
    },
  };
}
