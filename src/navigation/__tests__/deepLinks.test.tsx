import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {signOut, startSession} from '@core/session/sessionThunks';
import {createEmitter} from '@shared/utils/emitter';
import {stubApi} from '@testing/apiServer';
import {APPLICATION_ID, buildDetail} from '@testing/applicationDetails';
import {buildCard, buildFounder, buildPage, buildUser} from '@testing/builders';
import {buildMessage, stubThread} from '@testing/chats';
import {buildFounderApplication} from '@testing/founderBuilders';
import {buildMeeting} from '@testing/meetingBuilders';
import {renderApp} from '@testing/renderApp';

const PROFILES = {member: buildUser(), founder: buildFounder()};
const APPLICATION_PATH = `applications/${APPLICATION_ID}`;
const CHAT_PATH = `chats/${APPLICATION_ID}`;
const MESSAGE_TEXT = 'Here is our deck';
const LINK_NOT_FOUND_TITLE = 'This link does not open here';

const DESTINATIONS = [
  ['member', 'record', () => screen.findByRole('button', {name: 'Start recording'})],
  ['member', 'assistant', () => screen.findByRole('tab', {name: 'Agent', selected: true})],
  ['member', 'discover?mode=cards', () => screen.findByRole('button', {name: 'Pass'})],
  ['member', 'calendar', () => screen.findByRole('button', {name: 'New meeting'})],
  ['member', 'meetings/meeting-1', () => screen.findByText('Partner meeting')],
  ['member', APPLICATION_PATH, () => screen.findByText('Overview')],
  ['member', CHAT_PATH, () => screen.findByText(MESSAGE_TEXT)],
  ['founder', APPLICATION_PATH, () => screen.findByRole('heading', {name: 'Alder Ventures'})],
  ['founder', CHAT_PATH, () => screen.findByText(MESSAGE_TEXT)],
];

const linkEvents = createEmitter();

beforeEach(() => {
  Linking.addEventListener.mockImplementation((_type, listener) => ({
    remove: linkEvents.addListener(listener),
  }));
  stubApi('GET /applications', buildPage([buildCard()]));
  stubApi(`GET /${APPLICATION_PATH}`, buildDetail());
  stubApi(`GET /founder/${APPLICATION_PATH}`, buildFounderApplication({id: APPLICATION_ID}));
  stubApi('GET /meetings/meeting-1', buildMeeting({id: 'meeting-1'}));
  stubThread({messages: [buildMessage(1, {body: MESSAGE_TEXT})]});
});

function openLink(path) {
  return act(async () => linkEvents.emitValue({url: `dealwave://${path}`}));
}

async function renderRunningApp(role) {
  const app = await renderApp({profile: PROFILES[role]});
  await screen.findByRole('tab', {name: 'Chats'});
  return app;
}

async function signIn({store}, role) {
  await screen.findByLabelText('Email');
  stubApi('GET /me', PROFILES[role]);
  await act(() => store.dispatch(startSession({accessToken: 'access', refreshToken: 'refresh'})));
}

describe.each(DESTINATIONS)('the link of a %s to %s', (role, path, findDestination) => {
  it('opens at a cold start', async () => {
    await renderApp({profile: PROFILES[role], path});

    expect(await findDestination()).toBeOnTheScreen();
  });

  it('opens in the running app', async () => {
    await renderRunningApp(role);

    await openLink(path);

    expect(await findDestination()).toBeOnTheScreen();
  });
});

describe.each(['member', 'founder'])('a signed-out %s', role => {
  it('continues to the link that launched the app', async () => {
    const app = await renderApp({profile: null, path: CHAT_PATH});

    await signIn(app, role);

    expect(await screen.findByText(MESSAGE_TEXT)).toBeOnTheScreen();
  });

  it('continues to the latest link', async () => {
    const app = await renderApp({profile: null, path: 'notifications'});
    await openLink(CHAT_PATH);

    await signIn(app, role);

    expect(await screen.findByText(MESSAGE_TEXT)).toBeOnTheScreen();
  });
});

it('does not open the launch link again for the next user', async () => {
  const app = await renderApp({path: CHAT_PATH});
  await screen.findByText(MESSAGE_TEXT);
  await act(() => app.store.dispatch(signOut(PROFILES.member.id)));

  await signIn(app, 'founder');

  expect(await screen.findByRole('tab', {name: 'Applications', selected: true})).toBeOnTheScreen();
});

it.each([
  ['founder', 'record'],
  ['founder', 'assistant'],
  ['founder', 'discover?mode=cards'],
  ['founder', 'calendar'],
  ['founder', 'meetings/meeting-1'],
  ['member', 'pitch'],
  ['member', 'unknown/path'],
  ['member', 'applications/%E0%A4%A'],
])('tells a %s that %s does not open', async (role, path) => {
  await renderApp({profile: PROFILES[role], path});

  expect(await screen.findByText(LINK_NOT_FOUND_TITLE)).toBeOnTheScreen();
});

it('returns to the tabs from a link that does not open', async () => {
  const {user} = await renderRunningApp('founder');
  await openLink('record');

  await user.press(await screen.findByRole('button', {name: 'Go to the start'}));

  expect(await screen.findByRole('tab', {name: 'Applications'})).toBeOnTheScreen();
});

it.each([
  ['member', 'applications/deleted'],
  ['member', 'chats/deleted'],
  ['member', 'meetings/deleted'],
  ['founder', 'applications/deleted'],
  ['founder', 'chats/deleted'],
])('tells a %s that %s is no longer available', async (role, path) => {
  await renderApp({profile: PROFILES[role], path});

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

it('does not show the previous item under a link to a missing one', async () => {
  await renderApp({path: APPLICATION_PATH});
  await screen.findByText('Overview');

  await openLink('applications/deleted');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

it('goes back to the tabs from the screen that launched the app', async () => {
  const {user} = await renderApp({path: 'meetings/meeting-1'});

  await user.press(await screen.findByRole('button', {name: 'Back'}));

  expect(await screen.findByRole('tab', {name: 'Discover'})).toBeOnTheScreen();
});

it.each([
  ['member', 'calendar', 'More'],
  ['founder', APPLICATION_PATH, 'Applications'],
])('keeps the tab bar for the link of a %s to %s', async (role, path, tabName) => {
  await renderRunningApp(role);

  await openLink(path);

  expect(await screen.findByRole('tab', {name: tabName, selected: true})).toBeOnTheScreen();
});

it('closes the screens above the tabs for a link to a tab', async () => {
  await renderApp({path: CHAT_PATH});
  await screen.findByText(MESSAGE_TEXT);

  await openLink('discover?mode=cards');

  expect(screen.queryByText(MESSAGE_TEXT, {includeHiddenElements: true})).toBeNull();
});

it('does not use the microphone for a record link', async () => {
  const {platform} = await renderApp({path: 'record'});
  await screen.findByRole('button', {name: 'Start recording'});

  await openLink('record?meetingId=meeting-1');

  expect(platform.microphone.requestPermission).not.toHaveBeenCalled();
  expect(platform.recorder.startSegment).not.toHaveBeenCalled();
});
