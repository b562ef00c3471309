import seededAccounts from '../../dev/accounts.json';
import {createApiClient, createApplication, getSeededAccount} from '../support/api';
import {expect, test} from '../support/fixtures';
import {chooseLogo, RENDER_TIMEOUT_MS, waitForPlayback} from '../support/pitches';
import {captureScreen} from './capture';

const SEEDED_PITCH_COUNT = 4;
const TRACTION_SCENE_SEC = 8.8;

/** Returns the feed's items once the worker has rendered and published the seeded pitches. */
async function waitForSeededPitches() {
  const client = await createApiClient(getSeededAccount('director'));
  const listItems = async () => (await client.get('/feed')).data.items;
  await expect
    .poll(async () => (await listItems()).filter(({type}) => type === 'pitch'), {
      timeout: RENDER_TIMEOUT_MS,
    })
    .toHaveLength(SEEDED_PITCH_COUNT);
  return listItems();
}

async function pauseAtTractionScene(page) {
  await waitForPlayback(page);
  await page.evaluate(async positionSec => {
    const video = [...document.querySelectorAll('video')].find(({paused}) => !paused);
    video.pause();
    video.currentTime = positionSec;
    await new Promise(resolve => video.addEventListener('seeked', resolve));
  }, TRACTION_SCENE_SEC);
}

async function scrollToSlide(page, index) {
  await page
    .getByTestId('feed-list')
    .evaluate((list, slideIndex) => (list.scrollTop = slideIndex * list.clientHeight), index);
}

test('pitch form', async ({openApp}) => {
  const page = await openApp(
    seededAccounts.find(({tenantName}) => tenantName === 'Ledgerly'),
    '/pitch',
  );
  await captureScreen(page.getByRole('button', {name: 'Change logo'}), 'pitch-form');
});

test('pitch preview', async ({openApp}) => {
  await waitForSeededPitches();
  const page = await openApp(getSeededAccount('founder'), '/pitch');
  await pauseAtTractionScene(page);
  await captureScreen(page.getByRole('button', {name: 'Change funds'}), 'pitch-preview');

  const againButton = page.getByRole('button', {name: 'Generate again'});
  await againButton.scrollIntoViewIfNeeded();
  await captureScreen(againButton, 'pitch-preview-actions');

  await page.getByRole('button', {name: 'Change funds'}).click();
  await captureScreen(page.getByRole('button', {name: 'Publish to 1 fund'}), 'pitch-publish');

  await page.getByRole('button', {name: 'Close'}).click();
  await againButton.click();
  await captureScreen(page.getByRole('dialog', {name: 'Paid attempt'}), 'pitch-paid-attempt');
});

test('feed', async ({openApp}) => {
  const items = await waitForSeededPitches();
  const page = await openApp(getSeededAccount('director'), '/discover?mode=feed');

  await scrollToSlide(
    page,
    items.findIndex(({type, application}) => type === 'pitch' && application.stage === 'new'),
  );
  await expect(page.getByRole('button', {name: 'Take it'})).toBeInViewport();
  await pauseAtTractionScene(page);
  await captureScreen(page.getByRole('button', {name: 'Take it'}), 'feed-pitch');

  await scrollToSlide(
    page,
    items.findIndex(({type}) => type === 'activity'),
  );
  await captureScreen(page.getByRole('button', {name: 'Open application'}), 'feed-activity');

  await scrollToSlide(
    page,
    items.findIndex(({linkUrl}) => linkUrl),
  );
  await captureScreen(page.getByRole('button', {name: 'Open link'}), 'feed-news');

  await page.getByRole('button', {name: 'Write a news post'}).click();
  await captureScreen(page.getByRole('textbox', {name: 'Headline'}), 'feed-news-form');

  const {application} = items.find(({type}) => type === 'pitch');
  await page.goto(`/applications/${application.id}/pitch`);
  await pauseAtTractionScene(page);
  await captureScreen(page.getByRole('heading', {name: 'Video pitch'}), 'feed-player');
});

test('pitch generation', async ({fund, openApp}) => {
  const {founder} = await createApplication(fund, {
    name: 'さくら農園',
    website: 'ledgerly.example',
    askAmount: 500_000,
  });
  await (await createApiClient(founder)).patch('/me', {aiConsent: true});
  const page = await openApp(founder, '/pitch');
  await chooseLogo(page);
  const noticeTitle = page.getByText('Your video could say more');
  await noticeTitle.scrollIntoViewIfNeeded();
  await captureScreen(noticeTitle, 'pitch-form-sparse');

  await page.getByRole('button', {name: 'Generate'}).click();
  const confirmButton = page.getByRole('button', {name: 'Generate anyway'});
  await captureScreen(confirmButton, 'pitch-left-out-text');

  await confirmButton.click();
  await captureScreen(page.getByText(/^\d\d%$/), 'pitch-progress');
});

test('pitch hint and failure', async ({fund, openApp}) => {
  const {founder} = await createApplication(fund, {name: 'Ledgerly'});
  const page = await openApp(founder, '/pitch', {seenHints: []});
  await captureScreen(page.getByRole('tooltip'), 'pitch-hint');
  await page.getByRole('button', {name: 'Got it'}).click();

  const failedPitch = {id: 'pitch-1', state: 'failed', error: 'interrupted'};
  await page.route('**/pitches', route =>
    route.fulfill({json: {items: [failedPitch], nextCursor: null}}),
  );
  await page.reload();
  await captureScreen(page.getByText('Your video was not made'), 'pitch-failed');
});

test('empty feed', async ({fund, openApp}) => {
  await createApplication(fund, {name: 'Ledgerly'});
  const page = await openApp(fund.manager, '/discover?mode=feed');
  await captureScreen(page.getByRole('button', {name: 'Review the cards'}), 'feed-empty');
});
