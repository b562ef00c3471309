import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {View} from 'react-native';

import {selectIsHintSeen} from '@core/hints/seenHints';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildFounder, buildUser} from '@testing/builders';
import {renderApp} from '@testing/renderApp';
import {startRuntime} from '@testing/runtime';

const TOKENS = {accessToken: 'access-1', refreshToken: 'refresh-1'};

async function requestCode(email = 'mara@alder.example') {
  const app = await renderApp({profile: null});
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.user.press(screen.getByRole('button', {name: 'Send me a code'}));
  return app;
}

async function signInWithPassword(profile) {
  stubApi('POST /auth/login', TOKENS);
  stubApi('GET /me', profile);
  const app = await renderApp({profile: null});
  await app.user.press(await screen.findByRole('button', {name: 'Use a password instead'}));
  await app.user.paste(screen.getByLabelText('Email'), profile.email);
  await app.user.paste(screen.getByLabelText('Password'), 'a long password');
  await app.user.press(screen.getByRole('button', {name: 'Sign in'}));
  return app;
}

it('shows the refusal for an unknown email', async () => {
  stubApi('POST /auth/code', buildErrorResponse(403, 'unknown_email'));

  await requestCode();

  expect(await screen.findByText('No application found for this email')).toBeOnTheScreen();
});

it('explains a malformed email', async () => {
  await requestCode('mara@alder');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it('submits a pasted code without its separators', async () => {
  stubApi('POST /auth/code', null);
  stubApi('GET /me', buildUser());
  const requests = stubApi('POST /auth/verify', TOKENS);
  await requestCode();

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');

  await screen.findByRole('tab', {name: 'More'});
  expect(requests[0].body).toMatchObject({email: 'mara@alder.example', code: '123456'});
});

it('shows why a code was refused', async () => {
  const fields = {code: 'This code has expired.'};
  stubApi('POST /auth/code', null);
  stubApi('POST /auth/verify', buildErrorResponse(422, 'validation_failed', {fields}));
  const {user} = await requestCode();

  await user.paste(await screen.findByLabelText('Six-digit code'), '123456');

  expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
});

it('stores the tokens after a password sign-in', async () => {
  const {platform} = await signInWithPassword(buildUser());

  await screen.findByRole('tab', {name: 'More'});
  expect(await platform.tokenStorage.loadTokens()).toEqual(TOKENS);
});

it('gives a founder the startup tabs', async () => {
  await signInWithPassword(buildFounder());

  expect(await screen.findByRole('tab', {name: 'Settings'})).toBeOnTheScreen();
});

describe('first-open hint', () => {
  beforeEach(() => {
    View.prototype.measure.mockImplementation(onMeasure => onMeasure(0, 0, 300, 50, 16, 100));
  });

  it('appears on the code screen', async () => {
    stubApi('POST /auth/code', null);

    await requestCode();

    expect(await screen.findByText('Nothing in your inbox?')).toBeOnTheScreen();
  });

  it('disappears when it is dismissed', async () => {
    const {user} = await renderApp({profile: null});

    await user.press(await screen.findByRole('button', {name: 'Got it'}));

    expect(screen.queryByRole('button', {name: 'Got it'})).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const {user, storage} = await renderApp({profile: null});
    await user.press(await screen.findByRole('button', {name: 'Got it'}));
    await waitFor(async () =>
      expect(await storage.getItem('persist:preferences')).toContain('signIn'),
    );

    const {store} = await startRuntime({profile: null, storage});

    expect(selectIsHintSeen(store.getState(), 'signIn')).toBe(true);
  });
});
