import {createApiClient, getSeededAccount} from '../support/api';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

test('More and Analytics', async ({openApp}) => {
  const page = await openApp(getSeededAccount('director'), '/more');
  await captureScreen(page.getByRole('button', {name: 'Analytics'}), 'more');

  await page.getByRole('button', {name: 'Analytics'}).click();
  await page.getByRole('tab', {name: '90 days'}).click();
  await captureScreen(page.getByText('Applications by week'), 'analytics');

  await page.getByText('Changes compare').scrollIntoViewIfNeeded();
  await captureScreen(page.getByText('Changes compare'), 'analytics-end');
});

test('Analytics without data', async ({fund, openApp}) => {
  const page = await openApp(fund.director, '/analytics');
  await captureScreen(page.getByText('No applications in 30 days'), 'analytics-empty');

  await page.route('**/analytics?days=90', route => route.fulfill({status: 500, json: {}}));
  await page.getByRole('tab', {name: '90 days'}).click();
  await captureScreen(page.getByRole('button', {name: 'Retry'}), 'analytics-error');
});

test('Settings', async ({fund, openApp}) => {
  const page = await openApp(fund.director, '/settings', {seenHints: []});
  await captureScreen(page.getByText('Make it yours'), 'settings-hint');

  await page.getByRole('button', {name: 'Got it'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureScreen(page.getByText('Sign out of Dealwave?'), 'settings-sign-out');

  const textByPath = {
    settings: 'Email notifications',
    'settings/profile': 'Add a photo',
    'settings/devices': 'This device',
    'settings/delete': fund.colleague.name,
    'settings/password': 'Email me a code',
  };
  const pageWithoutHints = await openApp(fund.director);
  for (const [path, text] of Object.entries(textByPath)) {
    await pageWithoutHints.goto(`/${path}`);
    await captureScreen(pageWithoutHints.getByText(text), path.replace('/', '-'));
  }

  await pageWithoutHints.getByRole('button', {name: 'Email me a code'}).click();
  await captureScreen(pageWithoutHints.getByText('Save password'), 'settings-password-form');
});

test('Team and API keys', async ({fund, openApp}) => {
  const client = await createApiClient(fund.admin);
  await client.post('/members', {
    email: `noor@${fund.slug}.example`,
    name: 'Noor Aziz',
    role: 'manager',
  });
  await client.post('/api-keys', {name: 'Website form'});
  const page = await openApp(fund.admin, '/team');
  await captureScreen(page.getByText('Pending invitations'), 'team');

  await page.getByRole('button', {name: fund.director.name}).click();
  await captureScreen(page.getByText('Administrator rights'), 'team-member');

  await page.getByRole('button', {name: 'Remove from the fund'}).click();
  await captureScreen(page.getByText('No one for now'), 'team-remove');

  await page.goto('/team/invite');
  await captureScreen(page.getByText('Send invitation'), 'team-invite');

  await page.goto('/api-keys');
  await captureScreen(page.getByText('Website form'), 'team-api-keys');

  await page.getByRole('button', {name: 'Add'}).click();
  await page.getByLabel('What will use this key?').fill('Accelerator portal');
  await page.getByRole('button', {name: 'Create a key'}).click();
  await captureScreen(page.getByText('Copy your key now'), 'team-api-key-created');
});
