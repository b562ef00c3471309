import {createApplication, getSeededAccount} from '../support/api';
import {API_URL} from '../support/environment';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

const LONG_NAME = 'Brightpath Advanced Materials and Coatings Research Company';

function openApplication(page, fundName) {
  return page.getByRole('button', {name: new RegExp(`^${fundName}`)}).click();
}

test('founder application', async ({openApp}) => {
  const page = await openApp(getSeededAccount('founder'));
  await captureScreen(page.getByText('Ember Seed Fund'), 'founder-applications');

  await openApplication(page, 'Northline Ventures');
  await captureScreen(page.getByRole('heading', {name: /Raise your score/}), 'founder-application');

  const stepButton = page.getByRole('button', {name: /paying customers/});
  await stepButton.scrollIntoViewIfNeeded();
  await captureScreen(stepButton, 'founder-plan');

  const documentsButton = page.getByRole('button', {name: 'Add a document'});
  await documentsButton.scrollIntoViewIfNeeded();
  await captureScreen(documentsButton, 'founder-documents');

  await page.getByRole('button', {name: /Why this score/}).click();
  await captureScreen(page.getByRole('dialog'), 'founder-score');
  await page.getByRole('button', {name: 'Close'}).click();

  await stepButton.click();
  await captureScreen(page.getByRole('textbox', {name: 'Runway'}), 'founder-edit-numbers');

  await page.getByRole('tab', {name: 'Team'}).click();
  await captureScreen(page.getByRole('heading', {name: 'Team member 1'}), 'founder-edit-team');
});

test('founder pass and next application', async ({openApp}) => {
  const page = await openApp(getSeededAccount('founder'));
  await openApplication(page, 'Kestrel Partners');
  await captureScreen(page.getByText('A note from Kestrel Partners'), 'founder-passed');

  await page.getByRole('button', {name: 'Apply to another fund'}).click();
  await page.getByLabel('The fund’s application link').fill(`${API_URL}/apply/kestrel`);
  await captureScreen(page.getByText('Will receive your application'), 'founder-apply');
});

test('co-founders', async ({openApp}) => {
  const page = await openApp(getSeededAccount('founder'), '/co-founders');
  await captureScreen(page.getByText('Tom Berg'), 'founder-co-founders');

  await page.getByRole('button', {name: 'Invite a co-founder'}).click();
  await captureScreen(page.getByLabel('Email'), 'founder-invite-co-founder');
});

test('founder states', async ({fund, openApp}) => {
  const {founder} = await createApplication(fund, {name: LONG_NAME});
  const page = await openApp(founder, '/', {seenHints: []});
  await captureScreen(page.getByRole('tooltip'), 'founder-hint');
  await page.getByRole('button', {name: 'Got it'}).click();

  const heldRoutes = [];
  await page.route('**/founder/applications/*', route => heldRoutes.push(route));
  await page.getByRole('button', {name: /Submitted/}).click();
  await captureScreen(page.getByLabel('Loading'), 'founder-loading');

  await heldRoutes[0].fulfill({status: 500});
  await captureScreen(page.getByRole('button', {name: 'Retry'}), 'founder-error');

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Retry'}).click();
  await page.getByRole('button', {name: 'Got it'}).click();
  await page.context().setOffline(true);
  await captureScreen(page.getByText('Offline').last(), 'founder-sparse-offline');

  await page.context().setOffline(false);
  await page.route('**/founder/applications', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await page.goto('/');
  await captureScreen(page.getByText('No applications yet'), 'founder-empty');
});
