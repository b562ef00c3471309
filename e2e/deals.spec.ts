import {createApplication} from './support/api';
import {expect, test} from './support/fixtures';
import {waitForEmail} from './support/inbox';

test('a manager adds a deal and invites its founder', async ({fund, openApp}) => {
  const founderEmail = `frida@acme.${fund.slug}.example`;
  const page = await openApp(fund.manager, '/deal-form');
  await page.getByLabel('Company name').fill('Acme');
  await page.getByLabel('Founder’s email').fill(founderEmail);
  await page.getByRole('button', {name: 'Add deal'}).click();
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Invite founder'}).click();

  await page.getByRole('button', {name: 'Send invitation'}).click();

  const email = await waitForEmail(founderEmail, /invites you to follow Acme/);
  expect(email.text).toContain(`Sign in with ${founderEmail}`);
});

test('a new thesis updates the cards that a colleague has open', async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Acme', sector: 'Climate'});
  const managerPage = await openApp(fund.manager, '/discover?mode=cards');
  await expect(managerPage.getByText('Acme', {exact: true})).toBeVisible();
  const directorPage = await openApp(fund.director, '/fund-profile');

  await directorPage.getByRole('button', {name: 'Climate', exact: true}).click();
  await directorPage.getByRole('button', {name: 'Save'}).click();

  await expect(managerPage.getByText('Fits thesis')).toBeVisible();
});
