import {HttpResponse} from 'msw';

import {buildErrorResponse, stubApi} from '@testing/apiServer';

/** A model of the server's stage endpoints that can lose its responses. */
export function startStageServer(initialCards) {
  const server = {
    cardsById: Object.fromEntries(initialCards.map(card => [card.id, card])),
    lostResponseCount: 0,
  };
  const changesById = {};

  function updateCard(id, fields) {
    const card = server.cardsById[id];
    server.cardsById[id] = {...card, ...fields, version: card.version + 1};
  }

  function respondWithCard(id) {
    if (server.lostResponseCount === 0) {
      return server.cardsById[id];
    }
    server.lostResponseCount -= 1;
    return HttpResponse.error();
  }

  stubApi('PATCH /applications/:id', ({params: {id}, body}) => {
    const {stage, latestChangeId} = server.cardsById[id];
    if (!changesById[body.changeId]) {
      if (stage !== body.expectedStage) {
        return buildErrorResponse(409, 'stage_conflict');
      }
      changesById[body.changeId] = {id, previousFields: {stage, latestChangeId}, isUndone: false};
      updateCard(id, {stage: body.stage, latestChangeId: body.changeId});
    }
    return respondWithCard(id);
  });

  stubApi('POST /stage-changes/:changeId/undo', ({params: {changeId}}) => {
    const change = changesById[changeId];
    if (!change.isUndone) {
      if (server.cardsById[change.id].latestChangeId !== changeId) {
        return buildErrorResponse(409, 'stage_conflict');
      }
      change.isUndone = true;
      updateCard(change.id, change.previousFields);
    }
    return respondWithCard(change.id);
  });

  return server;
}
