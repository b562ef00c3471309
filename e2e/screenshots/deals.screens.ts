import {createApiClient, getSeededAccount} from '../support/api';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

test('add a deal', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/deal-form');
  await page.getByLabel('Company name').fill('Volt Grid GmbH');
  await captureScreen(page.getByText('This may already be in your deal flow'), 'deals-add');

  await page.getByRole('tab', {name: 'Story'}).click();
  await captureScreen(page.getByLabel('Product demo'), 'deals-add-story');

  await page.getByRole('tab', {name: 'Numbers'}).click();
  await page.getByLabel('Runway').scrollIntoViewIfNeeded();
  await captureScreen(page.getByLabel('Runway'), 'deals-add-numbers');

  await page.getByRole('tab', {name: 'Team'}).click();
  await page.getByRole('button', {name: 'Add a team member'}).click();
  await captureScreen(page.getByLabel('Years in the field'), 'deals-add-team');
});

test('invite founder', async ({openApp}) => {
  const manager = getSeededAccount('manager');
  const client = await createApiClient(manager);
  const {data} = await client.get('/deals/duplicates', {params: {name: 'Tidewater Robotics'}});
  const page = await openApp(manager, `/applications/${data.items[0].id}/invite`);
  await captureScreen(page.getByText('What the founder will see'), 'deals-invite-founder');
});

test('form link and fund profile', async ({openApp}) => {
  const page = await openApp(getSeededAccount('director'), '/form-link');
  await captureScreen(page.getByRole('img', {name: /QR code/}), 'deals-form-link');

  await page.goto('/fund-profile');
  await captureScreen(
    page.getByRole('button', {name: 'Biotech', exact: true}),
    'deals-fund-profile',
  );

  const currencyButton = page.getByRole('button', {name: /^Currency/});
  await currencyButton.scrollIntoViewIfNeeded();
  await captureScreen(currencyButton, 'deals-thesis');
});
