import {expect} from '@playwright/test';
import axios from 'axios';

import {INBOX_URL} from './environment';

async function findEmail(recipient, subjectPattern) {
  const {data: emails} = await axios.get(`${INBOX_URL}/messages`, {params: {recipient}});
  return emails.find(email => subjectPattern.test(email.subject));
}

/** Resolves to the newest matching email, as `{subject, text, html, calendar}`. */
export async function waitForEmail(recipient, subjectPattern) {
  await expect.poll(() => findEmail(recipient, subjectPattern), {timeout: 30_000}).toBeDefined();
  return findEmail(recipient, subjectPattern);
}

export async function waitForCode(recipient) {
  const email = await waitForEmail(recipient, /code/);
  return email.text.match(/\b\d{6}\b/)[0];
}
