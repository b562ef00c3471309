import {screen} from '@testing-library/react-native';

import {stubApi} from '@testing/apiServer';
import {buildFund, buildUser, COLLEAGUE} from '@testing/builders';
import {renderApp} from '@testing/renderApp';

const ADMIN = buildUser({role: 'admin', isAdmin: true});

async function renderMember(status) {
  const app = await renderApp({path: 'more', profile: ADMIN});
  const teamRow = await screen.findByRole('button', {name: 'Team'});
  stubApi('GET /fund', buildFund([ADMIN, {...COLLEAGUE, status}]));
  await app.user.press(teamRow);
  await app.user.press(await screen.findByRole('button', {name: /Colin West/}));
  return app;
}

it('names the address of an invitation before revoking it', async () => {
  const {user} = await renderMember('invited');

  await user.press(await screen.findByRole('button', {name: 'Revoke invitation'}));

  expect(await screen.findByText(/colin@alder.example can no longer sign in/)).toBeOnTheScreen();
});

it("hands a removed member's applications to the chosen successor", async () => {
  const requests = stubApi('DELETE /members/:id', null);
  const {user} = await renderMember('active');
  await user.press(await screen.findByRole('button', {name: 'Remove from the fund'}));
  await user.press(await screen.findByRole('button', {name: ADMIN.name}));

  await user.press(screen.getByRole('button', {name: 'Remove'}));

  await screen.findByText('Colin West was removed');
  expect(requests[0].query).toEqual({successorId: ADMIN.id});
});
