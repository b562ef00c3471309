import {readFileSync} from 'node:fs';

import {createApiClient, createApplication} from './support/api';
import {expect, test} from './support/fixtures';
import {buildMicrophoneOptions} from './support/microphone';

const LONG_WAIT = {timeout: 120_000};

test.use(buildMicrophoneOptions(readFileSync('server/benchmarks/data/meeting.txt', 'utf8')));

test(
  'a one-minute recording becomes ready with a transcript and a summary',
  {tag: '@acceptance-10'},
  async ({fund, openApp}) => {
    test.slow();
    const application = await createApplication(fund, {name: 'Shiftwise'});
    await (await createApiClient(fund.manager)).patch('/me', {aiConsent: true});
    const page = await openApp(fund.manager, `/record?applicationId=${application.id}`);
    await page.getByRole('button', {name: 'Start recording'}).click();
    await expect(page.getByRole('timer')).toHaveText(/^01:/, LONG_WAIT);

    await page.getByRole('button', {name: 'Stop and save'}).click();

    await expect(page.getByText('Processing', {exact: true})).toBeVisible();
    await expect(page.getByText('Ready', {exact: true})).toBeVisible(LONG_WAIT);
    await expect(page.getByRole('heading', {name: 'Key points'})).toBeVisible();
    await expect(page.getByRole('button', {name: /revenue/}).first()).toBeVisible();
    await page.getByRole('tab', {name: 'Transcript'}).click();
    await expect(page.getByText('Draft transcript')).toBeVisible();
    await expect(page.getByRole('button', {name: /hospital/}).first()).toBeVisible();
  },
);

test('a recording survives a call and a kill of the app, and plays', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/record');
  await page.getByRole('button', {name: 'Start recording'}).click();
  await expect(page.getByRole('timer')).not.toHaveText(/00:0[0-2]/);
  await page.evaluate(() => dispatchEvent(new Event('audiointerruption')));
  await page.getByRole('button', {name: 'Resume'}).click();
  await expect(page.getByRole('timer')).not.toHaveText(/00:0[0-7]/);

  await page.goto('/recordings');
  await page.getByRole('button', {name: 'Save recording'}).click();
  await page.getByRole('button', {name: /Audio only/}).click();
  await page.getByRole('button', {name: 'Play', exact: true}).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /0:0[5-9]/);
});
