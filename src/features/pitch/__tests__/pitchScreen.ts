import {screen} from '@testing-library/react-native';

import {stubApi} from '@testing/apiServer';
import {buildFounder, buildPage} from '@testing/builders';
import {buildPlayback} from '@testing/pitchBuilders';
import {renderApp} from '@testing/renderApp';

const STARTUP_FIELDS = {
  startupId: 'startup-acme',
  name: 'Acme',
  askAmount: 750_000,
  currency: 'EUR',
};

export function buildApplication(overrides = {}) {
  return {
    ...STARTUP_FIELDS,
    id: 'application-alder',
    fundName: 'Alder Ventures',
    fundLogoUrl: null,
    isPassed: false,
    website: 'https://acme.example',
    logoUrl: '/media/logo.png',
    missingTopics: [],
    undrawableTopics: [],
    nextAttempt: 'free',
    ...overrides,
  };
}

export function buildPitch(overrides = {}) {
  return {
    ...STARTUP_FIELDS,
    id: 'pitch-1',
    applicationId: 'application-alder',
    attemptNo: 1,
    state: 'ready',
    step: null,
    renderProgress: 1,
    error: null,
    isWebsiteUsed: true,
    playback: buildPlayback(),
    publishedApplicationIds: [],
    ...overrides,
  };
}

export function stubPitchOptions(options) {
  stubApi('GET /pitch-options', {
    applications: [buildApplication()],
    paidPitchUrl: null,
    supportEmail: null,
    ...options,
  });
}

export function renderPitchScreen({pitches = [], aiConsent = true, ...options} = {}) {
  stubApi('GET /pitches', buildPage(pitches));
  stubPitchOptions(options);
  return renderApp({path: 'pitch', profile: buildFounder({aiConsent})});
}

export function findButton(name) {
  return screen.findByRole('button', {name});
}
