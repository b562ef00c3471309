import {createApplication, createFund} from './support/api';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';

const CAP_TABLE = {
  name: 'Cap table.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};

test(
  'a founder uploads the document that a manager requests',
  {tag: '@acceptance-9'},
  async ({fund, openApp}) => {
    const {id, founder} = await createApplication(fund, {name: 'Acme'});
    const founderPage = await openApp(founder);
    const managerPage = await openApp(fund.manager, `/applications/${id}?section=documents`);
    await managerPage.getByRole('button', {name: 'Request document'}).click();
    await managerPage.getByRole('button', {name: 'Cap table', exact: true}).click();
    await managerPage.getByRole('button', {name: 'Send request'}).click();
    await founderPage.getByText('Cap table requested').click();

    const fileChooser = founderPage.waitForEvent('filechooser');
    await founderPage.getByRole('button', {name: 'Upload Cap table'}).click();
    await (await fileChooser).setFiles(CAP_TABLE);

    await expect(founderPage.getByText('Uploaded', {exact: true})).toBeVisible();
    await expect(managerPage.getByText('Uploaded', {exact: true})).toBeVisible();
  },
);

test('a completed step raises the score on both phones', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Acme'});
  const managerPage = await openApp(fund.manager, `/applications/${id}`);
  const founderPage = await openApp(founder, `/applications/${id}`);
  await founderPage.getByRole('button', {name: /^Launch the product.*\+8$/}).click();

  await founderPage.getByRole('button', {name: 'Live', exact: true}).click();
  await founderPage.getByRole('button', {name: 'Save'}).click();

  await expect(founderPage.getByRole('img', {name: 'Score 8 of 100'})).toBeVisible();
  await expect(managerPage.getByRole('img', {name: 'Score 8 of 100'})).toBeVisible();
});

test('a founder applies to another fund by its link', async ({fund, openApp}) => {
  const {founder} = await createApplication(fund, {name: 'Acme'});
  const otherFund = await createFund();
  const managerPage = await openApp(otherFund.manager, '/discover?mode=cards');
  const founderPage = await openApp(founder, '/apply');
  await founderPage
    .getByLabel('The fund’s application link')
    .fill(`${API_URL}/apply/${otherFund.slug}`);
  await founderPage.getByRole('button', {name: 'Review your answers'}).click();

  await founderPage.getByRole('button', {name: 'Send application'}).click();

  await expect(founderPage.getByRole('button', {name: /Submitted/})).toHaveCount(2);
  await expect(managerPage.getByText('Acme', {exact: true})).toBeVisible();
});
