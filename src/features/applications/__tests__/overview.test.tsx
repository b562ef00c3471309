import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {HttpResponse} from 'msw';

import {api} from '@core/api/generated';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {APPLICATION_ID, buildDetail, renderApplication} from '@testing/applicationDetails';
import {buildCard, buildPage, buildUser, COLLEAGUE} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

const RATE_TABLE = {rateDate: '2027-01-08', validUntil: '2999-01-01', rates: {EUR: 1, USD: 1.2}};

describe('score', () => {
  it("shows a criterion's points and evidence", async () => {
    const {user} = await renderApplication();
    await user.press(await screen.findByRole('button', {name: 'Why 80?'}));

    await user.press(screen.getByRole('button', {name: 'Traction: 85'}));

    expect(screen.getByLabelText('Runway: 5 of 15 points. 7 months')).toBeOnTheScreen();
  });

  it('refetches the detail when a newer card arrives', async () => {
    await renderApplication();
    await screen.findByRole('button', {name: 'Why 80?'});
    const change = {id: APPLICATION_ID, version: 2, scoreTotal: 83};
    const scoreChangedAt = new Date().toISOString();
    stubApi(
      'GET /applications/:id',
      buildDetail({...change, previousScoreTotal: 80, scoreChangedAt}),
    );

    await emitEvent({type: 'application.updated', application: buildCard(change)});

    expect(await screen.findByText('Up 3 today')).toBeOnTheScreen();
  });

  it.each([
    ['rubric', 'Summary'],
    ['model', 'AI summary'],
    ['platform', 'Platform summary'],
  ])('labels a summary from the %s as "%s"', async (summarySource, expectedTitle) => {
    await renderApplication({detail: buildDetail({summarySource})});

    expect(await screen.findByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
  });
});

describe('facts', () => {
  it('opens the pitch from its badge', async () => {
    const pitchRequests = stubApi(
      'GET /applications/:id/pitch',
      buildErrorResponse(404, 'not_found'),
    );
    await renderApplication({detail: buildDetail({pitchDurationSec: 74.6})});
    const badge = await screen.findByText('1:15 pitch');

    fireEvent(badge, 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});

    await waitFor(() => expect(pitchRequests[0].params.id).toBe(APPLICATION_ID));
  });

  it('lists the imported fields with their values', async () => {
    const extraFields = [{label: 'Referred by', value: 'Ada Lind'}];

    await renderApplication({detail: buildDetail({extraFields})});

    expect(await screen.findByRole('heading', {name: 'Imported fields'})).toBeOnTheScreen();
    expect(screen.getByText('Ada Lind')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('opens offline with the card of a cached list', async () => {
    stubApi('GET /applications', buildPage([buildCard({id: APPLICATION_ID})]));
    await renderApp({path: 'board'});
    const boardCard = await screen.findByText('Acme');
    stubApi('GET /applications/:id', () => HttpResponse.error());

    fireEvent(boardCard, 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});

    expect(await screen.findByText('The rest of this application did not load')).toBeOnTheScreen();
    expect(screen.getByText('Stores spare solar power in warehouse freezers.')).toBeOnTheScreen();
  });

  it('stops showing an application that a colleague deleted', async () => {
    await renderApplication();
    await screen.findByRole('heading', {name: 'Acme'});
    stubApi('GET /applications/:id', buildErrorResponse(404, 'not_found'));

    await emitEvent({type: 'applications.invalidated'});

    expect(await screen.findByRole('heading', {name: 'Not available'})).toBeOnTheScreen();
  });
});

describe('currency', () => {
  it("converts the ask to the user's currency", async () => {
    stubApi('GET /exchange-rates', RATE_TABLE);

    await renderApplication();

    expect(await screen.findByText('≈ $900K')).toBeOnTheScreen();
  });

  it('saves the currency chosen in Settings', async () => {
    stubApi('GET /fact-options', {currencies: [{code: 'SEK', name: 'Swedish krona'}]});
    stubApi('PATCH /me', ({body}) => buildUser(body));
    const {user} = await renderApp({path: 'settings'});
    await user.press(await screen.findByRole('button', {name: /Currency/}));

    await user.press(await screen.findByText('SEK · Swedish krona'));

    expect(await screen.findByText('SEK')).toBeOnTheScreen();
  });

  it.each([
    ['expired rates', {validUntil: '2020-01-01'}],
    ['an unknown currency', {rates: {EUR: 1}}],
  ])('shows only the original with %s', async (_case, overrides) => {
    stubApi('GET /exchange-rates', {...RATE_TABLE, ...overrides});
    const {store} = await renderApplication();

    await waitFor(() =>
      expect(api.endpoints.getExchangeRates.select()(store.getState()).isSuccess).toBe(true),
    );

    expect(screen.getByText('€750K')).toBeOnTheScreen();
    expect(screen.queryByText(/≈/)).not.toBeOnTheScreen();
  });
});

describe('decisions', () => {
  it('shows a stage chosen offline at once', async () => {
    const {user} = await renderApplication();
    await user.press(await screen.findByRole('button', {name: 'Stage: New'}));
    await setNetworkConnected(false);

    await user.press(screen.getByRole('button', {name: 'Pipeline'}));

    expect(screen.getByRole('button', {name: 'Stage: Pipeline'})).toBeOnTheScreen();
  });

  it('shows the chosen lead', async () => {
    stubApi('PUT /applications/:id/lead', ({body}) =>
      buildCard({id: APPLICATION_ID, version: 2, ...body}),
    );
    const {user} = await renderApplication();
    await user.press(await screen.findByRole('button', {name: 'Lead: No lead'}));

    await user.press(await screen.findByText(COLLEAGUE.name));

    expect(await screen.findByRole('button', {name: 'Lead: Colin West'})).toBeOnTheScreen();
  });

  it('shows a like made offline at once', async () => {
    const {user} = await renderApplication();
    const likeButton = await screen.findByRole('button', {name: 'Like'});
    await setNetworkConnected(false);

    await user.press(likeButton);

    expect(screen.getByRole('button', {name: 'Remove like'})).toBeOnTheScreen();
  });
});

describe('menu', () => {
  it.each([
    ['manager', 0],
    ['director', 1],
  ])('gives a %s %i Delete actions', async (role, expectedCount) => {
    const {user} = await renderApplication({profile: buildUser({role})});

    await user.press(await screen.findByRole('button', {name: 'More actions'}));

    expect(screen.queryAllByText('Delete application')).toHaveLength(expectedCount);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isPrivate %s has %i Edit actions', async (isPrivate, expectedCount) => {
    const {user} = await renderApplication({detail: buildDetail({isPrivate})});

    await user.press(await screen.findByRole('button', {name: 'More actions'}));

    expect(screen.queryAllByText('Edit deal')).toHaveLength(expectedCount);
  });
});
