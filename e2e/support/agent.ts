import {createApiClient} from './api';

/** Opens the Agent tab for `account`, who has consented to AI features. */
export async function openAgent(openApp, account) {
  await (await createApiClient(account)).patch('/me', {aiConsent: true});
  return openApp(account, '/assistant');
}

export async function askAgent(page, prompt) {
  await page.getByRole('textbox', {name: 'Ask about your deals'}).fill(prompt);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}
