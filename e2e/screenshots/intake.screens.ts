import {createFund} from '../support/api';
import {API_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {waitForCode} from '../support/inbox';
import {captureScreen} from './capture';

async function fillRequiredAnswers(page, email) {
  await page.getByLabel('Company name').fill('Nimbus');
  await page.getByLabel('What do you do?').fill('Forecasts hail for orchards.');
  await page.getByLabel('Your name').fill('Nora Vale');
  await page.getByLabel('Your email').fill(email);
}

test('public form pages', async ({page}) => {
  await page.goto(`${API_URL}/apply/northline`);
  await captureScreen(page.getByLabel('Company name'), 'form');

  const {slug} = await createFund();
  const email = `nora@${slug}.example`;
  await page.goto(`${API_URL}/apply/${slug}`);
  await fillRequiredAnswers(page, email);
  await page
    .getByLabel('Pitch deck')
    .setInputFiles({name: 'Deck.pdf', mimeType: 'application/pdf', buffer: Buffer.from('PDF')});
  await page
    .getByLabel('Logo')
    .setInputFiles({name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('GIF')});
  await page.getByRole('button', {name: 'Continue'}).click();
  await captureScreen(page.getByText('not a readable PNG'), 'form-error');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByLabel('Six-digit code').fill(await waitForCode(email));
  await captureScreen(page.getByLabel('Six-digit code'), 'form-code');

  await page.getByRole('button', {name: 'Send application'}).click();
  await captureScreen(page.getByText('Application sent'), 'form-receipt');

  await page.goto(`${API_URL}/apply/${slug}`);
  await fillRequiredAnswers(page, email);
  const firstCode = await waitForCode(email);
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect.poll(() => waitForCode(email)).not.toBe(firstCode);
  await page.getByLabel('Six-digit code').fill(await waitForCode(email));
  await page.getByRole('button', {name: 'Send application'}).click();
  await captureScreen(page.getByText('Welcome back'), 'form-choice');

  await page.goto(`${API_URL}/apply/missing`);
  await captureScreen(page.getByText('This form is not available'), 'form-not-found');
});
