import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import range from 'lodash-es/range';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {APPLICATION_ID, buildMessage, stubThread} from '@testing/chats';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

const FILE = {
  uri: 'file:///cache/terms.pdf',
  name: 'Terms.pdf',
  contentType: 'application/pdf',
  sizeBytes: 1000,
};

async function openThread(options) {
  const app = await renderApp({path: `chats/${APPLICATION_ID}`, ...options});
  await screen.findByLabelText('Message');
  return app;
}

async function sendText(text) {
  await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
  await fireEventAsync.press(screen.getByLabelText('Send'));
}

async function attachFile({user, platform}, file = FILE) {
  platform.pickers.pickDocument.mockResolvedValue(file);
  await user.press(screen.getByLabelText('Attach'));
  await user.press(screen.getByText('File'));
  await user.press(await screen.findByLabelText('Send file'));
}

function stubUploads() {
  const status = {uploadUrl: '/uploads/1/chunks', sizeBytes: 1000};
  stubApi('POST /uploads/1/chunks', {...status, offset: 1000});
  return stubApi('POST /uploads', {...status, offset: 0});
}

async function restartApp({storage, stopRuntime}, storageKey, expectedText) {
  await waitFor(async () => expect(await storage.getItem(storageKey)).toContain(expectedText));
  stopRuntime();
  await screen.unmountAsync();
  return openThread({storage});
}

it('delivers twenty messages typed offline once and in order after a restart', async () => {
  const {sendRequests} = stubThread();
  const texts = range(20).map(index => `Question ${index}`);
  const app = await openThread();
  await setNetworkConnected(false);
  for (const text of texts) {
    await sendText(text);
  }

  const {store} = await restartApp(app, 'persist:queue', 'Question 19');

  await waitFor(() => expect(store.getState().queue.operations).toEqual([]));
  expect(sendRequests.map(({body}) => body.content.body)).toEqual(texts);
});

it('sends a file that was queued offline from its local file', async () => {
  const {sendRequests} = stubThread();
  const uploadRequests = stubUploads();
  const app = await openThread();
  await setNetworkConnected(false);
  await attachFile(app);

  const {platform} = await restartApp(app, 'persist:uploads', FILE.name);

  await waitFor(() => expect(sendRequests).toHaveLength(1));
  expect(platform.files.appendChunk.mock.lastCall[1]).toEqual(FILE);
  expect(sendRequests[0].body.content).toEqual({kind: 'file', uploadId: uploadRequests[0].body.id});
});

it('sends a voice note that was recorded offline from its local file', async () => {
  const {sendRequests} = stubThread();
  stubUploads();
  const {platform} = await openThread();
  await setNetworkConnected(false);
  const recordButton = screen.getByLabelText('Record a voice note');
  await fireEventAsync(recordButton, 'responderGrant', {nativeEvent: {pageX: 300}});
  await screen.findByText(/slide to cancel/i);
  await act(async () => platform.recorder.emitReading({positionSec: 3, level: 0.5}));
  await fireEventAsync(recordButton, 'responderRelease');
  await screen.findByText('Pending');

  await setNetworkConnected(true);

  await waitFor(() => expect(sendRequests).toHaveLength(1));
  expect(platform.files.appendChunk.mock.lastCall[1].uri).toMatch(/^file:.*\.aac$/);
  expect(sendRequests[0].body.content.kind).toBe('voice');
});

it('returns the text of a refused message to the message box', async () => {
  stubThread();
  stubApi('POST /chats/:id/messages', buildErrorResponse(409, 'chat_not_invited'));
  await openThread();

  await sendText('Can we talk?');

  await screen.findByText('Invite the founder before you write to them.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Can we talk?');
});

it('sends a failed attachment when Retry is pressed', async () => {
  stubThread();
  stubApi('POST /uploads', buildErrorResponse(409, 'conflict'));
  const app = await openThread();
  await attachFile(app);
  await screen.findByText('Not sent');
  stubUploads();

  await app.user.press(screen.getByLabelText('Retry'));

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

it('names the limit for a file that is too large', async () => {
  stubThread();

  await attachFile(await openThread(), {...FILE, sizeBytes: 200_000_000});

  expect(await screen.findByText('Choose a file of 100 MB or less.')).toBeOnTheScreen();
});

it('disables Send for a message that is too long', async () => {
  stubThread();
  await openThread();

  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'x'.repeat(10_002));

  expect(screen.getByText(/Remove 2 to send it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('keeps a draft across a restart', async () => {
  stubThread({messages: [buildMessage(1)]});
  const app = await openThread();
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'About the terms');

  await restartApp(app, 'persist:drafts', 'About the terms');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('About the terms');
});
