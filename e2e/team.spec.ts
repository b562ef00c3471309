import axios from 'axios';

import {createApplication} from './support/api';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {waitForCode} from './support/inbox';

test('only a director sees Analytics', {tag: '@acceptance-12'}, async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Nimbus', scoreTotal: 70});
  const managerPage = await openApp(fund.manager, '/more');
  const directorPage = await openApp(fund.director, '/more');

  await directorPage.getByRole('button', {name: 'Analytics'}).click();

  await expect(directorPage.getByRole('heading', {name: 'Applications by week'})).toBeVisible();
  await expect(directorPage.getByLabel('Average score: 70')).toBeVisible();
  await expect(managerPage.getByRole('button', {name: 'Calendar'})).toBeVisible();
  await expect(managerPage.getByRole('button', {name: 'Analytics'})).toBeHidden();
});

test('an invited colleague signs in and stops being pending', async ({fund, openApp, page}) => {
  const email = `noor@${fund.slug}.example`;
  const adminPage = await openApp(fund.admin, '/team');
  await adminPage.getByRole('button', {name: 'Invite a colleague'}).click();
  await adminPage.getByLabel('Email').fill(email);
  await adminPage.getByRole('button', {name: 'Send invitation'}).click();
  await expect(adminPage.getByText('Pending invitations')).toBeVisible();

  await page.goto('/');
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByRole('button', {name: 'Send me a code'}).click();
  await page.getByLabel('Six-digit code').fill(await waitForCode(email));

  await expect(page.getByRole('tab', {name: 'More'})).toBeVisible();
  await expect(adminPage.getByText('Pending invitations')).toBeHidden();
});

test("a removed member's open app loses access", async ({fund, openApp}) => {
  const managerPage = await openApp(fund.manager, '/more');
  const adminPage = await openApp(fund.admin, '/team');
  await expect(managerPage.getByRole('button', {name: 'Calendar'})).toBeVisible();

  await adminPage.getByRole('button', {name: fund.manager.name}).click();
  await adminPage.getByRole('button', {name: 'Remove from the fund'}).click();
  await adminPage.getByRole('dialog').getByRole('button', {name: fund.colleague.name}).click();
  await adminPage.getByRole('button', {name: 'Remove', exact: true}).click();

  await expect(managerPage.getByRole('button', {name: 'Send me a code'})).toBeVisible();
});

test('a key created in the app is accepted by the platform API', async ({fund, openApp}) => {
  const page = await openApp(fund.admin, '/api-keys');
  await page.getByRole('button', {name: 'Create a key'}).click();
  await page.getByLabel('What will use this key?').fill('Website');
  await page.getByRole('dialog').getByRole('button', {name: 'Create a key'}).click();
  const headers = {Authorization: `Bearer ${await page.getByText(/^dw_/).textContent()}`};

  const response = await axios.put(
    `${API_URL}/platform/applications/1`,
    {name: 'Nimbus'},
    {headers},
  );

  expect(response.data.stage).toBe('new');
});
