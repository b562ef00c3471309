import {askAgent, openAgent} from './support/agent';
import {createApiClient, createApplication, createFund} from './support/api';
import {expect, test} from './support/fixtures';
import {buildMicrophoneOptions} from './support/microphone';

test.use(buildMicrophoneOptions('Show new applications.'));

test('the agent is disabled without consent', {tag: '@acceptance-5'}, async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/board');
  const input = page.getByRole('textbox', {name: 'Ask about your deals'});

  await page.getByRole('tab', {name: 'Agent'}).click();

  await expect(page.getByRole('heading', {name: 'Turn on AI features?'})).toBeVisible();
  await expect(input).toBeDisabled();

  await page.getByRole('button', {name: 'Decline'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(input).toBeDisabled();

  await page.getByRole('button', {name: 'Turn on'}).click();
  await page.getByRole('button', {name: 'Accept'}).click();
  await expect(input).toBeEditable();
});

test('the agent answers with threads', {tag: '@acceptance-6'}, async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Quillon', scoreTotal: 88});
  await createApplication(fund, {name: 'Ledgerly', scoreTotal: 76});
  await createApplication(fund, {name: 'Medora', scoreTotal: 75});
  await createApplication(await createFund(), {name: 'Gatehouse', scoreTotal: 90});
  const page = await openAgent(openApp, fund.manager);

  await askAgent(page, 'Which new applications score above 75?');

  await expect(page.getByRole('progressbar', {name: 'New applications above 75'})).toBeVisible();
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Quillon', 'Ledgerly']);

  await page.getByRole('link', {name: 'Quillon'}).click();
  await expect(page).toHaveURL(/applications\//);
});

test('an agent change needs confirmation', {tag: '@acceptance-7'}, async ({fund, openApp}) => {
  const {id} = await createApplication(fund, {name: 'Voltgrid'});
  const client = await createApiClient(fund.manager);
  const getStage = async () => (await client.get(`/applications/${id}`)).data.stage;
  const page = await openAgent(openApp, fund.manager);

  await askAgent(page, 'Move Voltgrid to in review');
  await expect(page.getByText('Needs your confirmation')).toBeVisible();
  expect(await getStage()).toBe('new');

  await page.getByRole('button', {name: 'Confirm', exact: true}).click();

  await expect(page.getByText('Confirmed')).toBeVisible();
  expect(await getStage()).toBe('in_review');
});

test('a held voice note is transcribed and can be corrected', async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Voltgrid'});
  const page = await openAgent(openApp, fund.manager);

  await page.getByRole('button', {name: 'Record a voice note'}).hover();
  await page.mouse.down();
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', {name: 'Correct what I heard'}).click();
  await expect(page.getByRole('textbox')).toHaveValue(/application/i);

  await askAgent(page, 'How many applications are there?');

  await expect(page.getByText('1 application.')).toBeVisible();
  await expect(page.getByRole('button', {name: /thread/})).toHaveCount(1);
});
