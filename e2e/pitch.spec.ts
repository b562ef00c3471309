import {createApiClient, createApplication} from './support/api';
import {expect, test} from './support/fixtures';
import {chooseLogo, RENDER_TIMEOUT_MS, waitForPlayback, waitUntilReady} from './support/pitches';

test.describe.configure({timeout: RENDER_TIMEOUT_MS * 1.5});

async function generatePitch(openApp, founder) {
  await (await createApiClient(founder)).patch('/me', {aiConsent: true});
  const page = await openApp(founder, '/pitch');
  await chooseLogo(page);
  await page.getByRole('textbox', {name: 'Website'}).fill('https://voltgrid.example');
  await page.getByRole('button', {name: 'Generate'}).click();
  await expect(page.getByRole('heading', {name: 'Making your video'})).toBeVisible();
  await waitUntilReady(page);
  return page;
}

test(
  'the first pitch is free and the second is paid',
  {tag: '@acceptance-8'},
  async ({fund, openApp}) => {
    const {founder} = await createApplication(fund, {name: 'Voltgrid'});

    const page = await generatePitch(openApp, founder);

    await expect(page.getByText('From your application and website')).toBeVisible();
    await waitForPlayback(page);
    const durationSec = await page.locator('video').evaluate(video => video.duration);
    expect(durationSec).toBeGreaterThanOrEqual(10);
    expect(durationSec).toBeLessThanOrEqual(20);

    await page.getByRole('button', {name: 'Generate again'}).click();
    await expect(page.getByRole('dialog', {name: 'Paid attempt'})).toBeVisible();
  },
);

test('a published pitch plays in the feed and is taken from there', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const founderPage = await generatePitch(openApp, founder);
  const managerPage = await openApp(fund.manager, '/discover?mode=feed');
  await expect(managerPage.getByRole('button', {name: 'Review the cards'})).toBeVisible();

  await founderPage.getByRole('button', {name: 'Publish to funds'}).click();
  await founderPage.getByRole('button', {name: 'Publish to 1 fund'}).click();
  await waitForPlayback(managerPage);
  await managerPage.getByRole('button', {name: 'Take it'}).click();

  await expect(managerPage.getByText(`In review · ${fund.manager.name} leads`)).toBeVisible();
  const client = await createApiClient(fund.manager);
  await expect
    .poll(async () => (await client.get(`/applications/${id}`)).data.stage)
    .toBe('in_review');
});

test('a new post waits above the item that a colleague is reading', async ({fund, openApp}) => {
  const {id: applicationId} = await createApplication(fund, {name: 'Voltgrid'});
  await (await createApiClient(fund.director)).post('/likes', {applicationId});
  const managerPage = await openApp(fund.manager, '/discover?mode=feed');
  const activityHeading = managerPage.getByRole('heading', {name: 'Your team likes Voltgrid'});
  await expect(activityHeading).toBeInViewport();

  const directorPage = await openApp(fund.director, '/news/new');
  await directorPage.getByRole('textbox', {name: 'Headline'}).fill('Demo day');
  await directorPage.getByRole('textbox', {name: 'Text'}).fill('On Thursday at four.');
  await directorPage.getByRole('button', {name: 'Post to the feed'}).click();

  const newItemsButton = managerPage.getByRole('button', {name: 'New in your feed'});
  await expect(newItemsButton).toBeVisible();
  await expect(activityHeading).toBeInViewport();
  await newItemsButton.click();
  await expect(managerPage.getByRole('heading', {name: 'Demo day'})).toBeInViewport();
});
