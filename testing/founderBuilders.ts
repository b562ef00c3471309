import {EMPTY_FACTS} from '@features/deals/services/factsForm';

export function buildTypedFacts(overrides = {}) {
  return {...EMPTY_FACTS, name: 'Acme', currency: 'EUR', ...overrides};
}

export function buildPlanStep(overrides = {}) {
  return {
    id: 'demo_url',
    text: 'Link a product demo',
    category: 'product',
    order: 0,
    done: false,
    isSatisfied: false,
    points: 4,
    maxPoints: 4,
    field: 'demoUrl',
    documentKind: null,
    ...overrides,
  };
}

export function buildFounderDocument(name, kind) {
  const file = {
    id: `file-${kind}`,
    name,
    contentType: 'application/pdf',
    sizeBytes: 2048,
    url: '/media/1',
  };
  return {id: `document-${kind}`, kind, file, isBeingRead: false};
}

export function buildFounderRequest(overrides = {}) {
  return {
    id: 'request-1',
    applicationId: 'application-1',
    name: 'Cap table',
    note: null,
    dueDate: null,
    kind: 'cap_table',
    status: 'requested',
    reviewNote: null,
    file: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildFounderApplication(overrides = {}) {
  return {
    id: 'application-1',
    name: 'Acme',
    startupId: 'startup-acme',
    fund: {id: 'fund-alder', name: 'Alder Ventures', logoUrl: null},
    stage: 'in_review',
    isDecided: false,
    scoreTotal: 70,
    scores: {application: 70, deck: 70, traction: 70, team: 70, product: 70, materials: 70},
    goal: {stepCount: 1, scoreTotal: 74},
    passNote: null,
    documentRequests: [],
    createdAt: new Date().toISOString(),
    facts: buildTypedFacts(),
    logoUrl: null,
    hasPlatformScore: false,
    missingCategories: [],
    explanation: [],
    steps: [buildPlanStep()],
    documents: [],
    investmentManager: null,
    ...overrides,
  };
}
