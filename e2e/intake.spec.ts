import {createApiClient} from './support/api';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {waitForCode} from './support/inbox';

const DECK = {name: 'deck.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4')};

test('a founder corrects an error and applies without attaching the deck again', async ({
  fund,
  page,
}) => {
  const email = `nora@nimbus.${fund.slug}.example`;
  await page.goto(`${API_URL}/apply/${fund.slug}`);
  await page.getByLabel('Company name').fill('Nimbus');
  await page.getByLabel('What do you do?').fill('Forecasts hail for orchards.');
  await page.getByLabel('Your ask').fill('a million or two');
  await page.getByLabel('Pitch deck').setInputFiles(DECK);
  await page.getByLabel('Your name').fill('Nora Vale');
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByLabel('Your ask')).toHaveAccessibleDescription(/is not one number/);

  await page.getByLabel('Your ask').fill('1.5M');
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByLabel('Six-digit code').fill(await waitForCode(email));
  await page.getByRole('button', {name: 'Send application'}).click();

  await expect(page.getByRole('heading', {name: 'Application sent'})).toBeVisible();
  const {data} = await (await createApiClient(fund.manager)).get('/applications');
  expect(data.items).toMatchObject([{name: 'Nimbus', askAmount: 1_500_000, documentCount: 1}]);
});
