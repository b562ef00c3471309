import pick from 'lodash-es/pick';

import {createId} from '@shared/utils/ids';

import {stubApi} from './apiServer';
import {buildCard, buildPage, COLLEAGUE} from './builders';
import {renderApp} from './renderApp';

export const APPLICATION_ID = 'application-acme';

export function buildDetail(overrides = {}) {
  const card = buildCard({id: APPLICATION_ID});
  const runway = {key: 'runway', label: 'Runway', points: 5, maxPoints: 15, evidence: '7 months'};
  return {
    ...card,
    facts: {...pick(card, 'name', 'currency'), website: null, demoUrl: null, metrics: [], team: []},
    explanation: [{category: 'traction', score: 85, isProvided: true, criteria: [runway]}],
    documents: [],
    extraFields: [],
    source: 'form',
    contactEmail: null,
    contactName: null,
    passNote: null,
    percentile: null,
    previousScoreTotal: null,
    scoreChangedAt: null,
    updatedAt: card.createdAt,
    ...overrides,
  };
}

export function buildComment(overrides = {}) {
  return {
    kind: 'comment',
    id: createId(),
    applicationId: APPLICATION_ID,
    authorId: COLLEAGUE.id,
    text: 'Worth a call',
    mentions: [],
    createdAt: new Date().toISOString(),
    editedAt: null,
    ...overrides,
  };
}

export function stubActivity(items) {
  stubApi('GET /applications/:id/activity', {...buildPage(items), totalCount: items.length});
}

/** Opens the application screen at `section`. The remaining options go to `renderApp`. */
export function renderApplication({
  detail = buildDetail(),
  section = 'overview',
  activity = [],
  requests = [],
  ...appOptions
} = {}) {
  stubApi('GET /applications/:id', detail);
  stubApi('GET /document-requests', buildPage(requests));
  stubActivity(activity);
  return renderApp({path: `applications/${APPLICATION_ID}?section=${section}`, ...appOptions});
}
