import {createApplication, getSeededAccount} from '../support/api';
import {attachFile, recordVoiceNote, sendTexts, typeAndSend} from '../support/chats';
import {API_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {buildMicrophoneOptions} from '../support/microphone';
import {captureScreen} from './capture';

test.use(buildMicrophoneOptions('The terms are attached. Call me with any questions.'));

test('chat lists', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/chats');
  await captureScreen(page.getByRole('button', {name: /^Voltgrid/}), 'chats-list');

  await page.getByRole('textbox', {name: 'Search chats'}).fill('revenue');
  await captureScreen(page.getByRole('heading', {name: 'Messages'}), 'chats-search');

  await page.getByRole('button', {name: 'New chat'}).click();
  await captureScreen(page.getByRole('button', {name: /^Tessera/}), 'chats-new');
});

test('notifications', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/notifications');
  await captureScreen(page.getByRole('img', {name: 'Unread'}).first(), 'notifications-list');
});

test('a new fund', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/notifications');
  await captureScreen(page.getByText('Nothing new'), 'notifications-empty');

  const hintedPage = await openApp(fund.colleague, '/new-chat', {seenHints: []});
  await expect(hintedPage.getByText('No one to write to yet')).toBeVisible();
  await captureScreen(hintedPage.getByText('Find anyone'), 'chats-new-empty');
});

test('a thread that does not load or send', async ({fund, openApp}) => {
  const {id} = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, `/chats/${id}`);
  const refusal = {status: 422, json: {code: 'unknown', message: 'Refused'}};
  await page.route(`${API_URL}/uploads`, route => route.fulfill(refusal));
  await attachFile(page, {name: 'Terms.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(9)});
  await captureScreen(page.getByText('Not sent', {exact: true}), 'chats-not-sent');

  const otherPage = await openApp(fund.colleague, '/chats');
  const heldRoute = new Promise(resolve => otherPage.route(/\/messages$/, resolve));
  await otherPage.goto(`/chats/${id}`);
  await captureScreen(otherPage.getByRole('heading', {name: 'Voltgrid'}), 'chats-loading');

  await (await heldRoute).fulfill({status: 500});
  await captureScreen(otherPage.getByRole('button', {name: 'Retry'}), 'chats-error');
});

test('a conversation', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  await sendTexts(fund.manager, id, ['Thanks for applying. Could you share your cap table?']);
  await sendTexts(founder, id, [
    'Of course. It is in our data room: https://voltgrid.example/room',
  ]);
  const page = await openApp(fund.manager, `/chats/${id}`);
  await expect(page.getByText('Unread messages')).toBeVisible();
  await attachFile(page, {
    name: 'Term sheet.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(188_000),
  });
  await recordVoiceNote(page);
  await expect(page.getByRole('button', {name: 'Play voice note'})).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(0);
  await captureScreen(page.getByText(/· Sent$/).last(), 'chats-thread');

  await page.context().setOffline(true);
  await typeAndSend(page, 'Great news on the new sites. See you at 10.');
  await captureScreen(page.getByText('Pending'), 'chats-offline');

  await page.getByRole('button', {name: 'Attach'}).click();
  await captureScreen(page.getByRole('button', {name: 'Any document'}), 'chats-attach');

  const founderPage = await openApp(founder, `/chats/${id}`);
  await founderPage.getByRole('button', {name: 'Play voice note'}).click();
  await captureScreen(founderPage.getByText('0:01'), 'chats-founder-thread');

  const buffer = await founderPage.screenshot({clip: {x: 0, y: 300, width: 360, height: 240}});
  await attachFile(founderPage, {name: 'Screenshot.png', mimeType: 'image/png', buffer});
  await captureScreen(founderPage.getByRole('button', {name: 'Open Screenshot'}), 'chats-image');
});

test('a founder before the fund has written', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(founder, `/chats/${id}`);
  await captureScreen(page.getByText('This chat is not open yet'), 'chats-not-open');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Chats'}).click();
  await captureScreen(page.getByText('No chats yet'), 'chats-empty');

  await sendTexts(fund.manager, id, ['Hi Amara, do you have time for a call this week?']);
  await captureScreen(page.getByRole('button', {name: 'Dismiss'}), 'notifications-banner');
});
