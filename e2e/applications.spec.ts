import {randomUUID} from 'node:crypto';

import {createApiClient, createApplication} from './support/api';
import {expect, test} from './support/fixtures';
import {waitForEmail} from './support/inbox';

const FILE_CONTENT = Buffer.from('Holder,Shares\nFounders,800000\n');

async function submitRequestedFile(founder) {
  const client = await createApiClient(founder);
  const [request] = (await client.get('/founder/document-requests')).data.items;
  const {data: upload} = await client.post('/uploads', {
    id: randomUUID(),
    purpose: 'document',
    name: 'Shares.csv',
    contentType: 'text/csv',
    sizeBytes: FILE_CONTENT.length,
  });
  const form = new FormData();
  form.append('offset', '0');
  form.append('chunk', new Blob([FILE_CONTENT]));
  await client.post(upload.uploadUrl, form);
  await client.put(`/founder/document-requests/${request.id}/file`, {uploadId: upload.id});
}

async function postComment(page, text) {
  await page.getByRole('textbox', {name: /^Comment/}).fill(text);
  await page.getByRole('button', {name: 'Send comment'}).click();
}

test('a requested document is emailed, uploaded and accepted', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, `/applications/${id}?section=documents`);
  await page.getByRole('button', {name: 'Request document'}).click();
  await page.getByRole('button', {name: 'Cap table'}).click();
  await page.getByRole('button', {name: 'Send request'}).click();
  await waitForEmail(founder.email, /Cap table/);
  await submitRequestedFile(founder);

  await page.getByRole('button', {name: 'Accept', exact: true}).click();

  await expect(page.getByRole('button', {name: /^Shares\.csv/})).toContainText('Accepted');
});

test("a founder's upload raises the score on the open screen", async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const client = await createApiClient(fund.manager);
  await client.post('/document-requests', {applicationId: id, name: 'Cap table'});
  const page = await openApp(fund.manager, `/applications/${id}`);
  await page.getByRole('button', {name: 'Why 0?'}).click();

  await submitRequestedFile(founder);

  await expect(page.getByRole('button', {name: 'Materials: 20'})).toBeVisible();
});

test('a colleague sees a stage and lead chosen on another device', async ({fund, openApp}) => {
  const {id} = await createApplication(fund, {name: 'Voltgrid'});
  const colleaguePage = await openApp(fund.colleague, `/applications/${id}`);
  const page = await openApp(fund.manager, `/applications/${id}`);

  await page.getByRole('button', {name: 'Lead: No lead'}).click();
  await page.getByRole('button', {name: fund.colleague.name}).click();
  await page.getByRole('button', {name: 'Stage: New'}).click();
  await page.getByRole('button', {name: 'Pipeline'}).click();

  await expect(colleaguePage.getByRole('button', {name: 'Stage: Pipeline'})).toBeVisible();
  await expect(colleaguePage.getByLabel(`Lead: ${fund.colleague.name}`)).toBeVisible();
});

test('a comment written and edited offline reaches a colleague', async ({fund, openApp}) => {
  const {id} = await createApplication(fund, {name: 'Voltgrid'});
  const colleaguePage = await openApp(fund.colleague, `/applications/${id}?section=activity`);
  const page = await openApp(fund.manager, `/applications/${id}?section=activity`);
  await expect(page.getByText('Applied through your form')).toBeVisible();
  await page.context().setOffline(true);
  await postComment(page, 'Call on Monday');
  await page.getByRole('button', {name: 'Comment actions'}).click();
  await page.getByRole('button', {name: 'Edit comment'}).click();
  await page.getByRole('textbox', {name: 'Your comment'}).fill('Call on Tuesday');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await page.context().setOffline(false);

  await expect(colleaguePage.getByText('Call on Tuesday')).toBeVisible();
});

test('a member attaches a file and deletes it', async ({fund, openApp}) => {
  const {id} = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, `/applications/${id}?section=documents`);
  page.on('filechooser', chooser =>
    chooser.setFiles({name: 'Доли.csv', mimeType: 'text/csv', buffer: FILE_CONTENT}),
  );
  await page.getByRole('button', {name: 'Attach file'}).click();
  await page.getByRole('button', {name: 'Cap table'}).click();

  await page.getByRole('button', {name: 'Delete Доли.csv'}).click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('an application that a director deletes leaves the deck', async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.director, '/discover?mode=cards');
  await page.getByText('Voltgrid', {exact: true}).click();
  await page.getByRole('button', {name: 'More actions'}).click();

  await page.getByRole('button', {name: 'Delete application'}).click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('No new applications')).toBeVisible();
});
