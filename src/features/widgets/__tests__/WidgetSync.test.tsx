import {act, screen, waitFor} from '@testing-library/react-native';
import isEqual from 'lodash-es/isEqual';
import uniqWith from 'lodash-es/uniqWith';

import {signOut} from '@core/session/sessionThunks';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, buildFounder, buildPage, buildUser} from '@testing/builders';
import {buildRankedCards, stubDealFlow} from '@testing/dealFlowServer';
import {emitEvent} from '@testing/FakeWebSocket';
import {createFakeWidgetServices} from '@testing/fakeWidgetServices';
import {buildMeeting} from '@testing/meetingBuilders';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

import {FOUNDER_SNAPSHOT} from '../services/widgetSnapshot';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function renderMemberApp({meetings = []} = {}) {
  const server = stubDealFlow(buildRankedCards('Voltgrid', 'Ledgerly'));
  stubApi('GET /meetings', buildPage(meetings));
  stubApi('GET /today-counts', {
    arrivalCount: 0,
    dayEndsAt: '2040-01-10T00:00:00Z',
    documentCount: 0,
  });
  const app = await renderApp({path: 'discover?mode=cards'});
  const {widgets} = app.platform;
  await waitFor(() =>
    expect(widgets.readSnapshot()).toMatchObject({
      newApplications: {newCount: 2},
      today: {documentCount: 0},
    }),
  );
  await screen.findByRole('button', {name: 'Pass'});
  return {...app, server, widgets};
}

function listTopNames(widgets) {
  return widgets.readSnapshot().newApplications.topApplications.map(({name}) => name);
}

it('shares the list and summary requests of the deck', async () => {
  const {server} = await renderMemberApp();

  expect([server.listRequests.length, server.summaryRequests.length]).toEqual([1, 1]);
});

it('does not write an unchanged snapshot again', async () => {
  const {widgets} = await renderMemberApp();

  const {calls} = widgets.writeSnapshot.mock;
  expect(calls).toEqual(uniqWith(calls, isEqual));
});

it('holds the meetings of the next week', async () => {
  const meeting = buildMeeting({startAt: new Date(Date.now() + WEEK_MS).toISOString()});

  const {widgets} = await renderMemberApp({meetings: [meeting]});

  expect(widgets.readSnapshot().today.meetings).toMatchObject([{id: meeting.id}]);
});

it('adds an application that arrives by event', async () => {
  const {server, widgets} = await renderMemberApp();

  await server.publishCard(buildCard({name: 'Quillon', scoreTotal: 100}));

  await waitFor(() => expect(listTopNames(widgets)).toEqual(['Quillon', 'Voltgrid', 'Ledgerly']));
});

it('removes an application that is passed offline', async () => {
  const {user, widgets} = await renderMemberApp();
  await setNetworkConnected(false);

  await user.press(screen.getByRole('button', {name: 'Pass'}));

  const expectedSection = {newCount: 1, topApplications: [{name: 'Ledgerly'}]};
  await waitFor(() =>
    expect(widgets.readSnapshot().newApplications).toMatchObject(expectedSection),
  );
});

it('writes no deal data for a founder', async () => {
  const {platform} = await renderApp({profile: buildFounder()});

  const expectedSnapshot = {version: 1, isFounder: true, newApplications: null, today: null};
  await waitFor(() => expect(platform.widgets.readSnapshot()).toEqual(expectedSnapshot));
});

it('clears the snapshot on sign-out', async () => {
  const {store, widgets} = await renderMemberApp();

  await act(() => store.dispatch(signOut(buildUser().id)));

  expect(widgets.readSnapshot()).toBeNull();
});

it('clears the snapshot when the server rejects the session', async () => {
  const {widgets} = await renderMemberApp();
  stubApi('GET /today-counts', buildErrorResponse(401, 'unauthorized'));
  stubApi('POST /auth/refresh', buildErrorResponse(401, 'unauthorized'));

  await emitEvent({type: 'applications.invalidated'});

  await screen.findByLabelText('Email');
  expect(widgets.readSnapshot()).toBeNull();
});

it('clears a stored snapshot at a launch without tokens', async () => {
  const {widgets} = createFakeWidgetServices();
  widgets.writeSnapshot(FOUNDER_SNAPSHOT);

  await renderApp({profile: null, platformOverrides: {widgets}});

  expect(widgets.readSnapshot()).toBeNull();
});

it('keeps the snapshot when the app closes', async () => {
  const {widgets} = await renderMemberApp();

  await screen.unmountAsync();

  expect(listTopNames(widgets)).toEqual(['Voltgrid', 'Ledgerly']);
});
