import {createApiClient, createApplication} from './support/api';
import {sendTexts, typeAndSend} from './support/chats';
import {expect, test} from './support/fixtures';

function buildNotes(count) {
  return Array.from({length: count}, (_, index) => `Note ${index + 1}`);
}

test(
  'a message sent offline is pending, then delivered on reconnect',
  {tag: '@acceptance-11'},
  async ({fund, openApp}) => {
    const {id, founder} = await createApplication(fund, {name: 'Acme'});
    const founderPage = await openApp(founder, `/chats/${id}`);
    const managerPage = await openApp(fund.manager, `/chats/${id}`);
    await expect(managerPage.getByText('Start the conversation')).toBeVisible();
    await managerPage.context().setOffline(true);

    await typeAndSend(managerPage, 'Can we talk on Monday?');
    await expect(managerPage.getByText('1 change will send').last()).toBeVisible();
    await expect(managerPage.getByText('Pending')).toBeVisible();
    await expect(founderPage.getByText('This chat is not open yet')).toBeVisible();
    await managerPage.context().setOffline(false);

    await expect(founderPage.getByText('Can we talk on Monday?', {exact: true})).toBeVisible();
    await expect(managerPage.getByText(/· Read$/)).toBeVisible();
  },
);

test('loading earlier messages keeps the scroll position', async ({fund, openApp}) => {
  const {id} = await createApplication(fund, {name: 'Acme'});
  await sendTexts(fund.manager, id, buildNotes(70));
  const page = await openApp(fund.manager, `/chats/${id}`);
  const heldRoute = new Promise(resolve => page.route(/messages\?cursor=21/, resolve));
  const oldestLoadedMessage = page.getByText('Note 21', {exact: true});
  await page.getByText('Note 70', {exact: true}).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(oldestLoadedMessage).toBeInViewport({timeout: 1000});
  }).toPass();
  await oldestLoadedMessage.hover();
  const {y: expectedY} = await oldestLoadedMessage.boundingBox();

  await (await heldRoute).continue();

  await expect(page.getByText('Note 20', {exact: true})).toBeInViewport();
  await expect
    .poll(async () => (await oldestLoadedMessage.boundingBox()).y)
    .toBeCloseTo(expectedY, -1);
});

test('a thread opens at its first unread message and leaves later ones unread', async ({
  fund,
  openApp,
}) => {
  const {id, founder} = await createApplication(fund, {name: 'Acme'});
  await sendTexts(fund.manager, id, buildNotes(30));
  const client = await createApiClient(fund.manager);
  const listReadNotes = async () => {
    const {items} = (await client.get(`/chats/${id}/messages`)).data;
    return items.filter(({isRead}) => isRead).map(({body}) => body);
  };

  const page = await openApp(founder, `/chats/${id}`);

  await expect(page.getByText('Unread messages')).toBeInViewport();
  await expect.poll(listReadNotes).toEqual(expect.arrayContaining(buildNotes(12)));
  expect(await listReadNotes()).not.toContain('Note 30');
});
