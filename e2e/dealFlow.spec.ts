import {createApiClient, createApplication} from './support/api';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {dragBoardCard, dragDeckCard} from './support/gestures';
import {waitForCode} from './support/inbox';

const SYNC_TIMEOUT_MS = 5000;

async function requestSignInCode(page, email) {
  await page.goto('/');
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send me a code'}).click();
}

async function expectStoredStage(client, application, expectedStage) {
  await expect
    .poll(async () => (await client.get(`/applications/${application.id}`)).data.stage)
    .toBe(expectedStage);
}

function getColumn(page, stageName) {
  return page.getByRole('region', {name: `${stageName} column`});
}

test(
  'invited manager signs in and sees the hint once',
  {tag: '@acceptance-1'},
  async ({page, fund}) => {
    await requestSignInCode(page, fund.manager.email);
    await page.getByLabel('Six-digit code').fill(await waitForCode(fund.manager.email));

    for (const name of ['Discover', 'Board', 'Chats', 'Agent', 'More']) {
      await expect(page.getByRole('tab', {name})).toBeVisible();
    }
    await expect(page.getByRole('tooltip')).toContainText('Two ways to review');
    const hintSaved = page.waitForResponse(/hints/);
    await page.getByRole('button', {name: 'Got it'}).click();
    await hintSaved;

    await page.clock.install();
    await page.reload();
    await expect(page.getByText('No new applications')).toBeVisible();
    await page.clock.runFor('00:02');
    await expect(page.getByRole('tooltip')).toBeHidden();
  },
);

test('unknown email is refused and loads no data', {tag: '@acceptance-2'}, async ({page}) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await requestSignInCode(page, `${crypto.randomUUID()}@unknown.example`);

  await expect(page.getByText('No application found for this email')).toBeVisible();
  expect(requestedUrls.filter(url => url.startsWith(API_URL))).toEqual([`${API_URL}/auth/code`]);
});

test('swipe right takes and Undo restores', {tag: '@acceptance-3'}, async ({openApp, fund}) => {
  const application = await createApplication(fund, {name: 'Voltgrid', scoreTotal: 84});
  await createApplication(fund, {name: 'Ledgerly', scoreTotal: 70});
  const client = await createApiClient(fund.manager);
  const page = await openApp(fund.manager, '/discover?mode=cards');
  const cardName = page.getByRole('heading', {name: 'Voltgrid'});

  await dragDeckCard(cardName, 160);
  await page.mouse.up();
  await expectStoredStage(client, application, 'in_review');
  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(cardName).toBeInViewport({ratio: 1});
  await expectStoredStage(client, application, 'new');
});

test('swipe left passes for good once Undo has expired', async ({openApp, fund}) => {
  const application = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, '/discover?mode=cards');

  await dragDeckCard(page.getByRole('heading', {name: 'Voltgrid'}), -160);
  await page.mouse.up();

  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Undo'})).toBeHidden();
  await expectStoredStage(await createApiClient(fund.manager), application, 'passed');
});

test('tapping a card opens its application', async ({openApp, fund}) => {
  const application = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, '/discover?mode=cards');

  await page.getByRole('heading', {name: 'Voltgrid'}).click();

  await expect(page).toHaveURL(`/applications/${application.id}`);
});

test('cached deck is still shown ten minutes after a cold start offline', async ({
  openApp,
  fund,
}) => {
  await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, '/discover?mode=cards');
  await expect(page.getByRole('heading', {name: 'Voltgrid'})).toBeVisible();
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.routeWebSocket(/ws$/, socket => socket.close());
  await page.clock.install();
  await page.goto('/more');
  await expect(page.getByText('Offline.')).toBeVisible();

  await page.clock.fastForward('10:00');
  await page.getByRole('tab', {name: 'Discover'}).click();

  await expect(page.getByRole('heading', {name: 'Voltgrid'})).toBeVisible();
});

test('board drag reaches a second device', {tag: '@acceptance-4'}, async ({openApp, fund}) => {
  const application = await createApplication(fund, {name: 'Voltgrid'});
  const client = await createApiClient(fund.manager);
  const stageUpdate = {stage: 'in_review', expectedStage: 'new', changeId: crypto.randomUUID()};
  await client.patch(`/applications/${application.id}`, stageUpdate);
  const secondPage = await openApp(fund.colleague, '/board');
  await expect(getColumn(secondPage, 'In review')).toContainText('Voltgrid');
  const page = await openApp(fund.manager, '/board');
  await page.getByRole('button', {name: 'In review 1'}).click();
  const dropX = page.viewportSize().width - 45;
  await expect
    .poll(async () => (await getColumn(page, 'Pipeline').boundingBox()).x)
    .toBeLessThan(dropX);

  await dragBoardCard(page.getByText('Voltgrid'), dropX);
  await page.mouse.up();

  await expect(getColumn(secondPage, 'Pipeline')).toContainText('Voltgrid', {
    timeout: SYNC_TIMEOUT_MS,
  });
  await expectStoredStage(client, application, 'pipeline');
});

test('board scrolls while a card is held at its edge', async ({openApp, fund}) => {
  const application = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, '/board');

  await dragBoardCard(page.getByText('Voltgrid'), page.viewportSize().width - 2);
  await expect(getColumn(page, 'Portfolio')).toBeInViewport({ratio: 0.9});
  await page.mouse.up();

  await expectStoredStage(await createApiClient(fund.manager), application, 'portfolio');
});
