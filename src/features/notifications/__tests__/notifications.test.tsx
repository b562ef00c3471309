import {screen, waitFor} from '@testing-library/react-native';

import {stubApi} from '@testing/apiServer';
import {buildPage} from '@testing/builders';
import {APPLICATION_ID, buildMessage, stubThread} from '@testing/chats';
import {emitEvent} from '@testing/FakeWebSocket';
import {renderApp} from '@testing/renderApp';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'message',
  title: 'Frida Holt · Acme',
  body: 'Any news?',
  linkPath: `chats/${APPLICATION_ID}`,
  createdAt: new Date().toISOString(),
  readAt: null,
};
const CREATED_EVENT = {type: 'notification.created', notification: NOTIFICATION};

beforeEach(() => {
  stubThread({messages: [buildMessage(1)]});
});

function openNotifications(notifications) {
  stubApi('GET /notifications', buildPage(notifications));
  stubApi('GET /notifications/unread-count', {count: notifications.length});
  return renderApp({path: 'notifications'});
}

async function showBanner() {
  const app = await openNotifications([]);
  await screen.findByText('Nothing new');
  await emitEvent(CREATED_EVENT);
  return app;
}

it('opens the screen of a pressed notification', async () => {
  const {user} = await openNotifications([NOTIFICATION]);

  await user.press(await screen.findByText('Any news?'));

  expect(await screen.findByText('Update 1')).toBeOnTheScreen();
});

it("marks all of a chat's notifications read when their shared row is pressed", async () => {
  const readRequests = stubApi('POST /notifications/read', null);
  const {user} = await openNotifications([NOTIFICATION, {...NOTIFICATION, id: 'notification-2'}]);

  await user.press(await screen.findByText(/2 messages/));

  await waitFor(() => expect(readRequests).toHaveLength(1));
  expect(readRequests[0].body.notificationIds).toEqual(['notification-1', 'notification-2']);
});

it('opens the screen of a pressed banner', async () => {
  const {user} = await showBanner();

  await user.press(screen.getByText('Any news?'));

  expect(await screen.findByText('Update 1')).toBeOnTheScreen();
});

it('hides the banner when it is dismissed', async () => {
  const {user} = await showBanner();

  await user.press(screen.getByLabelText('Dismiss notification'));

  expect(screen.queryByText('Any news?')).not.toBeOnTheScreen();
});

it('shows no banner for the chat that is open', async () => {
  await renderApp({path: NOTIFICATION.linkPath});
  await screen.findByText('Update 1');

  await emitEvent(CREATED_EVENT);

  expect(screen.queryByText('Any news?')).not.toBeOnTheScreen();
});
