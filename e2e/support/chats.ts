import {randomUUID} from 'node:crypto';

import {createApiClient} from './api';

export async function sendTexts(account, applicationId, texts) {
  const client = await createApiClient(account);
  for (const body of texts) {
    const message = {id: randomUUID(), content: {kind: 'text', body}};
    await client.post(`/chats/${applicationId}/messages`, message);
  }
}

export async function typeAndSend(page, text) {
  await page.getByRole('textbox', {name: 'Message', exact: true}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

export async function attachFile(page, file) {
  await page.getByRole('button', {name: 'Attach'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Any document'}).click();
  await (await fileChooser).setFiles(file);
  await page.getByRole('button', {name: 'Send file'}).click();
}

export async function recordVoiceNote(page) {
  await page.getByRole('button', {name: 'Record a voice note'}).hover();
  await page.mouse.down();
  await page.getByText(/^0:0[2-9]$/).waitFor();
  await page.mouse.up();
}
