import {screen, waitFor, within} from '@testing-library/react-native';
import range from 'lodash-es/range';

import {stubApi} from '@testing/apiServer';
import {buildFounder} from '@testing/builders';
import {APPLICATION_ID, buildMessage, buildOwnMessage, stubThread} from '@testing/chats';
import {emitEvent} from '@testing/FakeWebSocket';
import {renderApp} from '@testing/renderApp';

const THREAD_PATH = `chats/${APPLICATION_ID}`;

it('shows a message that arrives on the socket', async () => {
  stubThread({messages: [buildMessage(1)]});
  await renderApp({path: THREAD_PATH});
  await screen.findByText('Update 1');

  await emitEvent({type: 'message.created', message: buildMessage(2)});

  expect(await screen.findByText('Update 2')).toBeOnTheScreen();
});

it('shows a message sent while the socket was down after reconnecting', async () => {
  const {messages} = stubThread({messages: [buildMessage(1)]});
  await renderApp({path: THREAD_PATH});
  await screen.findByText('Update 1');
  messages.push(buildMessage(2));

  await emitEvent({type: 'connection.ready'});

  expect(await screen.findByText('Update 2')).toBeOnTheScreen();
});

it('marks only the messages on screen as read', async () => {
  const messages = range(1, 121).map(sequence => buildMessage(sequence));
  const {readRequests} = stubThread({messages, unreadCount: 41, firstUnreadSequence: 80});

  await renderApp({path: THREAD_PATH});

  await waitFor(() => expect(readRequests).not.toEqual([]));
  const markedIds = readRequests.flatMap(({body}) => body.messageIds);
  expect(markedIds).toContain('message-80');
  expect(markedIds).not.toContain('message-100');
});

it('loads history back to the first unread message', async () => {
  const messages = range(1, 121).map(sequence => buildMessage(sequence));
  stubThread({messages, unreadCount: 111, firstUnreadSequence: 10});

  await renderApp({path: THREAD_PATH});

  expect(await screen.findByText('Unread messages')).toBeOnTheScreen();
  expect(screen.getByText('Update 10')).toBeOnTheScreen();
});

it('shows Read once the other side has seen a message', async () => {
  stubThread({messages: [buildOwnMessage(1)]});
  await renderApp({path: THREAD_PATH});
  await screen.findByText(/· Sent$/);

  await emitEvent({
    type: 'message.read',
    applicationId: APPLICATION_ID,
    messageIds: ['message-1'],
    readerId: 'user-frida',
    isReaderFounder: true,
  });

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

it('groups received messages whether or not they have been read', async () => {
  stubThread({messages: [buildMessage(1, {isRead: true}), buildMessage(2)]});

  await renderApp({path: THREAD_PATH});

  expect(await screen.findAllByText(/^Frida Holt · /)).toHaveLength(1);
});

it('tells a founder without a manager that the chat is not open', async () => {
  stubThread({status: 'awaiting_fund'});

  await renderApp({path: THREAD_PATH, profile: buildFounder()});

  expect(await screen.findByText('This chat is not open yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('offers the invitation on a private application', async () => {
  stubThread({status: 'founder_not_invited'});

  await renderApp({path: THREAD_PATH});

  expect(await screen.findByLabelText('Invite founder')).toBeOnTheScreen();
});

it('shows the unread count on the Chats tab', async () => {
  stubThread({messages: [buildMessage(1)], unreadCount: 3});

  await renderApp({path: 'chats'});

  const tab = await screen.findByRole('tab', {name: 'Chats'});
  expect(await within(tab).findByText('3')).toBeOnTheScreen();
});

it('opens a thread at the message that a search found', async () => {
  const messages = range(1, 121).map(sequence => buildMessage(sequence));
  const {thread} = stubThread({messages});
  const messageMatches = [{...thread, previewMessage: messages[6]}];
  stubApi('GET /chats/search', {nameMatches: [], messageMatches});
  const {user} = await renderApp({path: 'chats'});
  await user.paste(await screen.findByLabelText('Search chats'), 'Update 7');

  await user.press(await screen.findByText('Frida: Update 7'));

  expect(await screen.findByText('Update 7')).toBeOnTheScreen();
});

it('offers the application link when there is no one to write to', async () => {
  stubApi('GET /chats/search', {nameMatches: [], messageMatches: []});

  await renderApp({path: 'new-chat'});

  expect(await screen.findByRole('button', {name: 'Share application link'})).toBeOnTheScreen();
});
