import {getSeededAccount} from '../support/api';
import {API_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {buildMicrophoneOptions} from '../support/microphone';
import {captureScreen} from './capture';

const UNFINISHED_STATES = [
  {
    name: 'processing',
    heading: 'Writing the transcript',
    fields: {state: 'processing', progress: 0.4},
  },
  {
    name: 'failed',
    heading: 'Processing did not finish',
    fields: {state: 'failed', failure: 'transcription_unavailable'},
  },
  {name: 'silent', heading: 'No speech was found', fields: {levels: [], application: null}},
];

test.use(buildMicrophoneOptions('Forty one sites are live, with twelve more signed for March.'));

test('recording screens', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/more');
  await page.getByRole('button', {name: /^Meetings/}).click();
  await captureScreen(page.getByRole('button', {name: /Audio only/}), 'recordings-list');

  await page.getByRole('button', {name: /Audio only/}).click();
  await captureScreen(page.getByRole('button', {name: 'Transcribe'}), 'recording-untranscribed');
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await page.getByRole('button', {name: /Ready/}).click();
  await page.getByRole('slider').click();
  await captureScreen(page.getByRole('heading', {name: 'Key points'}), 'recording-summary');

  await page.getByRole('tab', {name: 'Transcript'}).click();
  await page.getByLabel('Search the transcript').fill('the');
  await captureScreen(page.getByText(/lines match/), 'recording-transcript');

  await page.getByRole('tab', {name: 'Notes'}).click();
  await page.getByPlaceholder('What stood out?').fill('Amara knows every site by name.');
  await captureScreen(page.getByRole('button', {name: 'Save notes'}), 'recording-notes');

  for (const {name, heading, fields} of UNFINISHED_STATES) {
    await page.route(`${API_URL}/recordings/*`, async route => {
      const response = await route.fetch();
      await route.fulfill({response, json: {...(await response.json()), summary: null, ...fields}});
    });
    await page.reload();
    await captureScreen(page.getByRole('heading', {name: heading}), `recording-${name}`);
  }
});

test('recorder screens', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/recordings');
  await captureScreen(page.getByText('No recordings yet'), 'recordings-empty');

  await page.getByRole('button', {name: 'Record a meeting'}).click();
  await captureScreen(page.getByText('Ready to record'), 'recorder-idle');

  await page.getByRole('button', {name: 'Start recording'}).click();
  await expect(page.getByRole('timer')).not.toHaveText(/00:0[0-3]/);
  await captureScreen(page.getByRole('timer'), 'recorder-running');

  await page.getByRole('button', {name: 'Minimise'}).click();
  await captureScreen(page.getByRole('button', {name: /Open the recorder/}), 'recorder-bar');

  await page.reload();
  await captureScreen(page.getByRole('button', {name: 'Save recording'}), 'recorder-recovery');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Save recording'}).click();
  await page.getByRole('button', {name: /Not uploaded/}).click();
  await captureScreen(page.getByText('Saved on this phone'), 'recording-offline');
});
