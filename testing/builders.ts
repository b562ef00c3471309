import {createId} from '@shared/utils/ids';

import {ALL_HINT_IDS} from './hintIds';

export function buildUser(overrides = {}) {
  return {
    id: 'user-mara',
    email: 'mara@alder.example',
    name: 'Mara Quinn',
    role: 'manager',
    isAdmin: false,
    fundId: 'fund-alder',
    startupId: null,
    tenantName: 'Alder Ventures',
    photoUrl: null,
    hasPassword: false,
    aiConsent: false,
    aiConsentAt: null,
    seenHints: ALL_HINT_IDS,
    currency: 'USD',
    timeZone: 'UTC',
    emailNotifications: true,
    ...overrides,
  };
}

export function buildFounder(overrides = {}) {
  return buildUser({
    id: 'user-frida',
    email: 'frida@acme.example',
    name: 'Frida Holt',
    role: 'founder',
    fundId: null,
    startupId: 'startup-acme',
    tenantName: 'Acme',
    ...overrides,
  });
}

export const COLLEAGUE = buildUser({
  id: 'user-colin',
  email: 'colin@alder.example',
  name: 'Colin West',
});

export function buildFund(users, overrides = {}) {
  return {
    id: 'fund-alder',
    name: 'Alder Ventures',
    slug: 'alder',
    logoUrl: null,
    formUrl: 'http://api.test/apply/alder',
    currency: 'USD',
    thesis: {sectors: [], rounds: [], countries: [], minCheque: null, maxCheque: null},
    adminIds: users.filter(user => user.isAdmin).map(user => user.id),
    members: users.map(user => ({status: 'active', ...user})),
    ...overrides,
  };
}

export function buildCard(overrides = {}) {
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    version: 1,
    name: 'Acme',
    logoUrl: null,
    sector: 'Climate',
    round: 'seed',
    city: 'Berlin',
    country: 'DE',
    stage: 'new',
    stageChangedAt: createdAt,
    stageChangedById: null,
    latestChangeId: null,
    passReason: null,
    hasPassNote: false,
    leadManagerId: null,
    scoreTotal: 80,
    scores: {application: 90, deck: 70, traction: 85, team: 75, product: 80, materials: 80},
    scoreSource: 'rubric',
    missingCategories: [],
    summary: 'Stores spare solar power in warehouse freezers.',
    summarySource: 'rubric',
    strengths: ['Product is live'],
    risks: ['No cap table yet'],
    currency: 'EUR',
    askAmount: 750_000,
    roundSize: 2_500_000,
    monthlyRevenue: 62_000,
    monthlyGrowthPercent: 18,
    customerCount: 41,
    runwayMonths: 12,
    teamNames: ['Frida Holt'],
    thesisFit: null,
    isPrivate: false,
    previousDecision: null,
    documentCount: 0,
    commentCount: 0,
    likerIds: [],
    openRequestName: null,
    pitchDurationSec: null,
    lastActivityAt: createdAt,
    createdAt,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return {items, nextCursor};
}
