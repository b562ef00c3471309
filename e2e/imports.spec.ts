import {readFile} from 'node:fs/promises';

import {createApplication} from './support/api';
import {expect, test} from './support/fixtures';
import {chooseSpreadsheet} from './support/imports';

async function importSpreadsheet(page) {
  await chooseSpreadsheet(page);
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('radio', {name: /3 April/}).click();
  await page.getByRole('button', {name: 'Parked: Choose'}).click();
  await page.getByRole('button', {name: 'Passed', exact: true}).click();
  await page.getByRole('button', {name: 'Preview'}).click();
  await page.getByRole('button', {name: 'Import 3 deals'}).click();
  await expect(page.getByRole('heading', {name: '3 deals added'})).toBeVisible();
}

test('imported rows become cards in the deck and on the board', async ({fund, openApp}) => {
  const page = await openApp(fund.director, '/imports');
  await importSpreadsheet(page);

  await page.getByRole('button', {name: 'Review cards'}).click();
  await expect(page.getByRole('heading', {name: 'Fernwood'})).toBeVisible();
  await expect(page.getByText('€1.5M').first()).toBeVisible();

  await page.getByRole('tab', {name: 'Board'}).click();
  await expect(page.getByRole('region', {name: 'Pipeline column'})).toContainText(
    'Oakline Robotics',
  );
});

test("undoing an import clears a colleague's open board", async ({fund, openApp}) => {
  const colleaguePage = await openApp(fund.manager, '/board');
  const page = await openApp(fund.director, '/imports');
  await importSpreadsheet(page);
  await expect(colleaguePage.getByText('Fernwood')).toBeVisible();

  await page.getByRole('button', {name: 'Undo import'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();

  await expect(page.getByRole('heading', {name: '3 deals removed'})).toBeVisible();
  await expect(colleaguePage.getByText('Fernwood')).toBeHidden();
});

test('each export format is shared as a file', async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.admin, '/imports');

  for (const [name, expectedContent] of [
    [/CSV file/, 'Voltgrid'],
    [/Excel workbook/, 'xl/workbook.xml'],
  ]) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', {name}).click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(expectedContent);
  }
});
