import {createFund} from '../support/api';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

async function captureAndDismissHint(page, name) {
  await captureScreen(page.getByRole('tooltip'), name);
  await page.getByRole('button', {name: 'Got it'}).click();
  await page.getByRole('tooltip').waitFor({state: 'hidden'});
}

test('sign-in screens', async ({page}) => {
  const fund = await createFund();
  await page.goto('/');
  await captureAndDismissHint(page, 'auth-sign-in-hint');
  await captureScreen(page.getByLabel('Email', {exact: true}), 'auth-sign-in');

  await page.getByRole('button', {name: 'Use a password instead'}).click();
  await page.getByLabel('Email', {exact: true}).fill('nobody@unknown.example');
  await page.getByLabel('Password', {exact: true}).fill('not a real password');
  await page.getByRole('button', {name: 'Sign in'}).click();
  await captureScreen(page.getByText('No application found for this email'), 'auth-refused');

  await page.getByRole('button', {name: 'Email me a code instead'}).click();
  await page.getByLabel('Email', {exact: true}).fill(fund.manager.email);
  await page.getByRole('button', {name: 'Send me a code'}).click();
  await page.getByLabel('Six-digit code').fill('482');
  await captureAndDismissHint(page, 'auth-code-hint');
  await captureScreen(page.getByText('Check your email'), 'auth-code');
});
