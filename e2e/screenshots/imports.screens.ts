import {getSeededAccount} from '../support/api';
import {test} from '../support/fixtures';
import {chooseSpreadsheet} from '../support/imports';
import {captureScreen} from './capture';

test('import and export', async ({openApp}) => {
  const page = await openApp(getSeededAccount('director'), '/imports');
  await captureScreen(page.getByText('Deal tracker.csv'), 'imports-home');

  await page.getByText('Deal tracker.csv').click();
  await captureScreen(page.getByText('Brinewell'), 'imports-past-report');
});

test('ambiguous encoding', async ({fund, openApp}) => {
  const page = await openApp(fund.director, '/imports', {seenHints: ['importColumns']});
  await captureScreen(page.getByText('No need to tidy up'), 'imports-hint');

  await page.getByRole('button', {name: 'Got it'}).click();
  await chooseSpreadsheet(page, Buffer.from('Company\nSøren Labs\nCrème Studio', 'latin1'));
  await captureScreen(page.getByText('Check the spelling'), 'imports-encoding');

  await page.getByRole('radio', {name: /Western European$/}).click();
  await captureScreen(page.getByText('Match your columns'), 'imports-encoding-chosen');
});

test('import steps', async ({fund, openApp}) => {
  const page = await openApp(fund.director, '/imports');
  await chooseSpreadsheet(page, 'Company,Website\n');
  await captureScreen(page.getByText('This file was not imported'), 'imports-failed');

  await page.getByRole('button', {name: 'Start again'}).click();
  await chooseSpreadsheet(page);
  await captureScreen(page.getByText('Match your columns'), 'imports-columns');

  await page.getByRole('button', {name: 'Continue'}).click();
  await captureScreen(page.getByText('Check the details'), 'imports-question');

  await page.getByRole('radio', {name: /3 April/}).click();
  const leadRow = page.getByRole('button', {name: /^Sam:/});
  await leadRow.scrollIntoViewIfNeeded();
  await captureScreen(leadRow, 'imports-values');

  await page.getByRole('button', {name: 'Preview'}).click();
  await captureScreen(page.getByText('Your first cards'), 'imports-preview');

  await page.getByRole('button', {name: 'Import 3 deals'}).click();
  await captureScreen(page.getByRole('button', {name: /Marlin Health/}), 'imports-report');
});
