import {createApiClient, createApplication, getSeededAccount} from '../support/api';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

async function openSeededApplication(openApp, name, section = 'overview') {
  const manager = getSeededAccount('manager');
  const {data} = await (await createApiClient(manager)).get('/applications?limit=200');
  const {id} = data.items.find(card => card.name === name);
  return openApp(manager, `/applications/${id}?section=${section}`);
}

async function scrollToTop(locator) {
  await locator.evaluate(element => element.scrollIntoView());
  return locator;
}

test('application overview', async ({openApp}) => {
  const page = await openSeededApplication(openApp, 'Voltgrid');
  const whyButton = page.getByRole('button', {name: /^Why \d+/});
  await captureScreen(whyButton, 'application-overview');

  await captureScreen(
    await scrollToTop(page.getByText('Ask', {exact: true})),
    'application-metrics',
  );
  await captureScreen(
    await scrollToTop(page.getByText('Market', {exact: true})),
    'application-answers',
  );

  await whyButton.click();
  await page.getByRole('button', {name: /^Traction/}).click();
  await captureScreen(page.getByLabel(/^Runway: /), 'application-score');
});

test('application documents', async ({openApp}) => {
  const page = await openSeededApplication(openApp, 'Voltgrid', 'documents');
  await captureScreen(page.getByRole('heading', {name: 'Requests'}), 'application-documents');

  await page.getByRole('button', {name: 'Request document'}).click();
  await page.getByRole('button', {name: 'Financial model'}).click();
  await captureScreen(page.getByRole('button', {name: 'Send request'}), 'application-request');
});

test('document review', async ({openApp}) => {
  const page = await openSeededApplication(openApp, 'Routewise', 'documents');
  await captureScreen(page.getByRole('button', {name: 'Ask again'}), 'application-review');

  await page.getByRole('button', {name: /^Lead/}).click();
  await captureScreen(page.getByRole('button', {name: 'No lead'}), 'application-lead');
});

test('application activity', async ({openApp}) => {
  const page = await openSeededApplication(openApp, 'Voltgrid', 'activity');
  await page.getByRole('textbox', {name: /^Comment/}).fill('They confirmed the terms. @');
  await captureScreen(page.getByText(/Called two of their sites/), 'application-activity');

  await page.getByRole('button', {name: 'More actions'}).click();
  await captureScreen(page.getByRole('button', {name: 'Record a meeting'}), 'application-menu');

  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('button', {name: 'Comment actions'}).click();
  await page.getByRole('button', {name: 'Edit comment'}).click();
  await captureScreen(page.getByRole('button', {name: 'Save'}), 'application-comment-edit');
});

test('application with a long name and no data', async ({fund, openApp}) => {
  const name = 'Northern Hemisphere Autonomous Greenhouse Robotics Cooperative';
  const {id} = await createApplication(fund, {name});
  const page = await openApp(fund.manager, `/applications/${id}`);
  await captureScreen(page.getByRole('button', {name: 'Why 0?'}), 'application-sparse');

  await page.getByRole('tab', {name: 'Documents'}).click();
  await captureScreen(page.getByText('No documents yet'), 'application-no-documents');

  await page.getByRole('tab', {name: 'Activity'}).click();
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Like'}).click();
  await page.getByRole('textbox', {name: /^Comment/}).fill('Ask them for a deck first.');
  await page.getByRole('button', {name: 'Send comment'}).click();
  await captureScreen(page.getByText('Waiting to send'), 'application-offline');
});

test('currency choice', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/settings');
  await page.getByRole('button', {name: /^Currency/}).click();
  await captureScreen(page.getByRole('button', {name: /Euro/}), 'settings-currency');
});
