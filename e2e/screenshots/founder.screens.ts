import {getSeededAccount} from '../support/api';
import {API_URL} from '../support/environment';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

function openApplication(page, fundName) {
  return page.getByRole('button', {name: new RegExp(`^${fundName}`)}).click();
}

test('founder application', async ({openApp}) => {
  const page = await openApp(getSeededAccount('founder'));
  await captureScreen(page.getByText('Ember Seed Fund'), 'founder-applications');

  await openApplication(page, 'Northline Ventures');
  await captureScreen(page.getByRole('heading', {name: /Raise your score/}), 'founder-application');

  const documentsButton = page.getByRole('button', {name: 'Add a document'});
  await documentsButton.scrollIntoViewIfNeeded();
  await captureScreen(documentsButton, 'founder-documents');

  await page.getByRole('button', {name: /Why this score/}).click();
  await captureScreen(page.getByRole('dialog'), 'founder-score');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: /paying customers/}).click();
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
