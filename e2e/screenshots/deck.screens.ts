import {createApplication, getSeededAccount} from '../support/api';
import {expect, test} from '../support/fixtures';
import {dragBoardCard, dragDeckCard} from '../support/gestures';
import {captureScreen} from './capture';

const LONG_NAME = 'Intercontinental Regenerative Aquaculture Analytics Holdings';
const CROWDED_FIELDS = {
  thesisFit: 'cheque',
  missingCategories: ['materials'],
  scoreSource: 'platform',
  summarySource: 'platform',
  pitchDurationSec: 15,
  previousDecision: 'passed',
};

test('cards', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/discover?mode=cards');
  const topCardName = page.getByRole('heading').nth(1);
  await expect(page.getByText('decided today')).toBeVisible();
  await captureScreen(topCardName, 'cards');

  await dragDeckCard(topCardName, 130);
  await captureScreen(topCardName, 'cards-swipe');
  await page.reload();
  await page.mouse.up();

  await page.getByRole('button', {name: 'Sort and filter'}).click();
  await captureScreen(page.getByRole('heading', {name: 'Sector'}), 'cards-filters');
});

test('card with every badge, offline', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/more');
  await page.route('**/applications?*', async route => {
    const {items} = await (await route.fetch()).json();
    await route.fulfill({json: {items: [{...items[0], ...CROWDED_FIELDS}], nextCursor: null}});
  });
  await page.getByRole('tab', {name: 'Discover'}).click();
  await captureScreen(page.getByText('Platform score'), 'cards-badges');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Like', exact: true}).click();
  await captureScreen(page.getByRole('button', {name: 'Remove like'}), 'cards-offline');
});

test('sparse card, pass and empty deck', async ({openApp, fund}) => {
  await createApplication(fund, {name: 'Quillon', scoreTotal: 88});
  await createApplication(fund, {name: LONG_NAME, sector: 'Aquaculture'});
  const page = await openApp(fund.manager, '/discover', {seenHints: []});
  await captureScreen(page.getByRole('tooltip'), 'cards-hint');
  await page.getByRole('button', {name: 'Got it'}).click();

  await page.getByRole('button', {name: 'Pass'}).click();
  await captureScreen(page.getByRole('button', {name: 'Undo'}), 'cards-undo');

  await page.getByRole('button', {name: 'Take it'}).click();
  await captureScreen(page.getByText('No new applications'), 'cards-empty');

  await page.goto('/board');
  await captureScreen(page.getByRole('tooltip'), 'board-empty');
});

test('empty fund', async ({openApp, fund}) => {
  const page = await openApp(fund.manager, '/discover');
  await captureScreen(page.getByRole('button', {name: 'Add a deal'}), 'cards-first');

  await page.goto('/passed');
  await captureScreen(page.getByText('Nothing passed yet'), 'passed-empty');
});

test('loading and failed cards', async ({openApp, fund}) => {
  const page = await openApp(fund.manager, '/more');
  let allowResponse;
  const responseAllowed = new Promise(resolve => (allowResponse = resolve));
  await page.route('**/applications?*', async route => {
    await responseAllowed;
    await route.fulfill({status: 500, json: {code: 'internal_error'}});
  });
  await page.getByRole('tab', {name: 'Discover'}).click();
  await captureScreen(page.getByLabel('Loading').last(), 'cards-loading');

  allowResponse();
  await captureScreen(page.getByRole('button', {name: 'Retry'}), 'cards-error');
});

test('board', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/board');
  await page.getByRole('button', {name: /^In review \d/}).click();
  const column = page.getByRole('region', {name: 'In review column'});
  const secondScore = column.getByRole('img', {name: 'Score'}).nth(1);
  await expect(secondScore).toBeInViewport({ratio: 1});
  await captureScreen(secondScore, 'board');

  await column
    .getByRole('button', {name: /^Move /})
    .first()
    .click();
  await captureScreen(page.getByRole('dialog').getByText('Passed'), 'board-move');
  await page.getByRole('button', {name: 'Close'}).click();

  await dragBoardCard(secondScore, page.viewportSize().width - 45);
  await captureScreen(page.getByTestId('dragged-card'), 'board-drag');
});

test('passed', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/passed');
  const noteButton = page.getByRole('button', {name: 'Write a note'}).first();
  await captureScreen(noteButton, 'passed');

  await noteButton.click();
  await captureScreen(page.getByRole('button', {name: 'Send note'}), 'passed-note');
});

test('search', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/search');
  await captureScreen(page.getByText('Find any application'), 'search-empty');

  await page.getByRole('textbox').fill('climte');
  await captureScreen(page.getByText('similar spellings'), 'search');
});
