import {act, screen, waitFor} from '@testing-library/react-native';

import {moveStage} from '@core/applications/stageThunks';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, buildFounder, buildPage, buildUser, COLLEAGUE} from '@testing/builders';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

async function pressButton(user, name) {
  await user.press((await screen.findAllByRole('button', {name})).at(-1));
}

it.each([
  [{role: 'manager'}, []],
  [{role: 'director'}, ['Analytics', 'Import and export']],
  [{role: 'admin', isAdmin: true}, ['Team', 'Import and export', 'API keys']],
])('lists the rows that %o may open', async (rights, expectedRows) => {
  await renderApp({path: 'more', profile: buildUser(rights)});

  await screen.findByText('Calendar');
  const rows = screen.queryAllByText(/^(Analytics|Team|Import and export|API keys)$/);
  expect(rows.map(row => row.props.children)).toEqual(expectedRows);
});

it('warns about unsent changes before signing out', async () => {
  const {user, store} = await renderApp({path: 'settings'});
  await setNetworkConnected(false);
  await act(async () => store.dispatch(moveStage(buildCard(), 'in_review')));

  await pressButton(user, 'Sign out');

  expect(screen.getByText('1 change has not been sent yet and will be lost.')).toBeOnTheScreen();
});

it('clears the keychain on sign-out', async () => {
  stubApi('POST /auth/logout', null);
  const {user, platform} = await renderApp({path: 'settings'});
  await pressButton(user, 'Sign out');

  await pressButton(user, 'Sign out');

  await screen.findByRole('button', {name: 'Send me a code'});
  expect(await platform.tokenStorage.loadTokens()).toBeNull();
});

it('clears the seen hints', async () => {
  const requests = stubApi('PATCH /me', buildUser());
  const {user} = await renderApp({path: 'settings'});

  await pressButton(user, 'Show hints again');

  await screen.findByText('Hints will show again on each screen');
  expect(requests[0].body).toEqual({seenHints: []});
});

it.each([
  ['member', buildUser],
  ['founder', buildFounder],
])('lets a %s withdraw AI consent', async (_role, buildProfile) => {
  const requests = stubApi('PATCH /me', buildProfile());
  const {user} = await renderApp({path: 'settings', profile: buildProfile({aiConsent: true})});

  await user.press(await screen.findByRole('switch', {name: 'AI features', checked: true}));

  await screen.findByText(/AI features are off/);
  expect(requests[0].body).toEqual({aiConsent: false});
});

it('shows a refused password beside its field', async () => {
  stubApi('POST /me/password/code', null);
  stubApi(
    'PUT /me/password',
    buildErrorResponse(422, 'validation_failed', {fields: {password: 'Too short.'}}),
  );
  const {user} = await renderApp({path: 'settings/password'});
  await pressButton(user, 'Email me a code');

  await pressButton(user, 'Save password');

  expect(await screen.findByRole('alert', {name: 'Too short.'})).toBeOnTheScreen();
});

it('confirms that a new password code was sent', async () => {
  stubApi('POST /me/password/code', null);
  const {user} = await renderApp({path: 'settings/password'});
  await pressButton(user, 'Email me a code');

  await pressButton(user, 'Send a new code');

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
});

it('signs another device out after confirmation', async () => {
  const now = new Date().toISOString();
  stubApi(
    'GET /me/devices',
    buildPage([
      {id: 'old', deviceName: 'Pixel', isCurrent: false, createdAt: now, lastActiveAt: now},
    ]),
  );
  const requests = stubApi('DELETE /me/devices/:id', null);
  const {user} = await renderApp({path: 'settings/devices'});
  await pressButton(user, 'Sign out');

  await pressButton(user, 'Sign out');

  await waitFor(() => expect(requests[0]?.params.id).toBe('old'));
});

it('sends the chosen successor when the account is deleted', async () => {
  const requests = stubApi('DELETE /me', null);
  const {user} = await renderApp({path: 'settings/delete'});
  await pressButton(user, /Colin West/);
  await pressButton(user, 'Delete my account');

  await pressButton(user, 'Delete');

  await screen.findByRole('button', {name: 'Send me a code'});
  expect(requests[0].query).toEqual({successorId: COLLEAGUE.id});
});

it('closes an open sheet when a link opens another screen', async () => {
  const {user, platform} = await renderApp({path: 'settings'});
  await pressButton(user, /Appearance/);

  await act(async () =>
    platform.push.openMessage({id: 'notification-1', linkPath: 'notifications'}),
  );

  expect(screen.queryByText('Dark', {includeHiddenElements: true})).toBeNull();
});
