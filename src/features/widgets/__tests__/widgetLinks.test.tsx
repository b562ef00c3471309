import {screen} from '@testing-library/react-native';

import {stubApi} from '@testing/apiServer';
import {buildFounder, buildPage} from '@testing/builders';
import {renderApp} from '@testing/renderApp';

// deepLinks.test.tsx covers the widgets' other paths.
it('opens the chats from the unread count', async () => {
  await renderApp({path: 'chats'});

  expect(await screen.findByRole('tab', {name: 'Chats', selected: true})).toBeOnTheScreen();
});

it('opens the notifications from the document count', async () => {
  stubApi('GET /notifications', buildPage([]));

  await renderApp({path: 'notifications'});

  expect(await screen.findByRole('heading', {name: 'Notifications'})).toBeOnTheScreen();
});

it("opens a founder's own applications from any widget", async () => {
  await renderApp({profile: buildFounder(), path: 'applications'});

  expect(await screen.findByRole('tab', {name: 'Applications', selected: true})).toBeOnTheScreen();
});
