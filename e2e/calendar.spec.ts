import {randomUUID} from 'node:crypto';

import {createApiClient, createApplication} from './support/api';
import {expect, test} from './support/fixtures';
import {waitForEmail} from './support/inbox';

const DAY_MS = 24 * 60 * 60 * 1000;

test.use({timezoneId: 'UTC'});

function buildInstant(dayOffset, time) {
  return `${new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10)}T${time}:00Z`;
}

async function createMeeting(account, fields) {
  const client = await createApiClient(account);
  const meeting = {title: 'Partner meeting', durationMin: 60, ...fields};
  return (await client.post('/meetings', meeting)).data;
}

async function listMeetingField(account, field) {
  const {data} = await (await createApiClient(account)).get('/meetings');
  return data.items.map(meeting => meeting[field]);
}

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

test('a meeting created in an empty slot reaches a colleague live', async ({fund, openApp}) => {
  const colleaguePage = await openApp(fund.colleague, '/calendar');
  const page = await openApp(fund.manager, '/calendar');
  await page.getByRole('tab', {name: 'Day'}).click();
  await getButton(page, 'New meeting at 14:30').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Portfolio review');
  await getButton(page, /^Team/).click();
  await getButton(page.getByRole('dialog'), /Jonas Olsen/).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Schedule and send invites').click();

  await expect(getButton(colleaguePage, /14:30.*Portfolio review/)).toBeVisible();
});

test('two taps on an application invite its founder', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, `/applications/${id}`);

  await getButton(page, 'Schedule').click();
  await getButton(page, 'Schedule and send invites').click();

  const email = await waitForEmail(founder.email, /Invitation: Intro call with Voltgrid/);
  expect(email.calendar).toContain('METHOD:REQUEST');
});

test('editing the time emails an updated invitation', async ({fund, openApp}) => {
  const meeting = await createMeeting(fund.manager, {startAt: buildInstant(2, '10:00')});
  const page = await openApp(fund.manager, `/meetings/${meeting.id}`);
  await getButton(page, 'Edit meeting').click();
  await getButton(page, /^Start time/).click();
  await page.getByLabel('Pick a time').fill('15:45');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save changes').click();

  await expect(page.getByText('15:45–16:45')).toBeVisible();
  const email = await waitForEmail(fund.manager.email, /Updated: Partner meeting/);
  expect(email.calendar).toMatch(/DTSTART:\d{8}T154500Z/);
});

test('a weekly repeat creates a meeting for each week', async ({fund, openApp}) => {
  const expectedStarts = [2, 9, 16].map(dayOffset => buildInstant(dayOffset, '09:00'));
  const page = await openApp(fund.manager, `/calendar/meeting?startAt=${expectedStarts[0]}`);
  await page.getByRole('textbox', {name: 'Title'}).fill('Partner meeting');
  await getButton(page, /^Repeat/).click();
  await getButton(page, /^Every \w+day/).click();
  await getButton(page, /^Until/).click();
  await page.getByLabel('Pick a date').fill(expectedStarts[2].slice(0, 10));
  await getButton(page, 'Done').click();

  await getButton(page, 'Schedule').click();

  await expect.poll(() => listMeetingField(fund.manager, 'startAt')).toEqual(expectedStarts);
});

test('cancelling this and the following meetings keeps earlier ones', async ({fund, openApp}) => {
  const recurrence = {frequency: 'weekly', untilDate: buildInstant(16, '09:00').slice(0, 10)};
  await createMeeting(fund.manager, {startAt: buildInstant(2, '09:00'), recurrence});
  const [firstId, secondId] = await listMeetingField(fund.manager, 'id');
  const page = await openApp(fund.manager, `/meetings/${secondId}`);

  await getButton(page, 'Cancel meeting').click();
  await getButton(page, 'This and following meetings').click();
  await getButton(page, 'Cancel meetings').click();

  await waitForEmail(fund.manager.email, /Cancelled: Partner meeting/);
  expect(await listMeetingField(fund.manager, 'id')).toEqual([firstId]);
});

test('a conflict names the busy colleague and offers a free time', async ({fund, openApp}) => {
  const daysUntilMonday = 8 - new Date().getUTCDay();
  const startAt = buildInstant(daysUntilMonday, '10:00');
  await createMeeting(fund.colleague, {startAt});
  const page = await openApp(fund.manager, `/calendar/meeting?startAt=${startAt}`);
  await getButton(page, /^Team/).click();
  await getButton(page.getByRole('dialog'), /Jonas Olsen/).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Jonas is busy until 11:00.')).toBeVisible();

  await getButton(page, '11:00').click();

  await expect(getButton(page, 'Start time, 11:00')).toBeVisible();
  await expect(page.getByText('Jonas is busy')).toBeHidden();
});

test('a founder books a proposed time, shown in their own zone', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const page = await openApp(fund.manager, `/applications/${id}`);
  await getButton(page, /^Propose times/).click();
  await getButton(page, '09:00').click();
  await getButton(page, '11:00').click();
  await getButton(page, 'Send 2 times').click();
  const email = await waitForEmail(founder.email, /Pick a time/);
  const [pickUrl] = email.text.match(/http\S+\/meet\/\S+/);
  const founderPage = await openApp(founder, pickUrl, {timezoneId: 'Asia/Tokyo'});

  await founderPage.getByRole('radio', {name: '20:00–20:30'}).check();
  await getButton(founderPage, 'Book this time').click();

  await expect(founderPage.getByRole('heading', {name: 'is booked'})).toBeVisible();
  await expect(getButton(page, /^Intro call.*11:00/)).toBeVisible();
  await waitForEmail(founder.email, /Invitation: Intro call with Voltgrid/);
});

test('a meeting held at the top edge scrolls to the start of the day', async ({fund, openApp}) => {
  await createMeeting(fund.manager, {startAt: buildInstant(0, '12:00')});
  const page = await openApp(fund.manager, '/calendar');
  await page.getByRole('tab', {name: 'Day'}).click();
  const block = getButton(page, /^Partner meeting/);
  await block.evaluate(element => element.scrollIntoView({block: 'center'}));
  await block.hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-meeting')).toBeVisible();

  await page.mouse.move(200, 100, {steps: 12});
  await expect(block).toHaveAccessibleName(/00:00–01:00/);
  await page.mouse.up();

  await expect
    .poll(() => listMeetingField(fund.manager, 'startAt'))
    .toEqual([buildInstant(0, '00:00')]);
});

test('a swipe shows the prefetched next month without a connection', async ({fund, openApp}) => {
  const today = new Date();
  const startAt = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1, 15, 10));
  await createMeeting(fund.manager, {startAt});
  const page = await openApp(fund.manager, 'about:blank');
  const nextMonthQuery = `start=${startAt.toISOString().slice(0, 7)}`;
  const prefetch = page.waitForResponse(response => response.url().includes(nextMonthQuery));
  await page.goto('/calendar');
  await (await prefetch).finished();
  await page.context().setOffline(true);
  const {y} = await getButton(page, /^\w+day 15 /).boundingBox();

  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(130, y, {steps: 12});
  await page.mouse.up();

  await expect(getButton(page, /^\w+day 15 .*1 meeting/)).toBeVisible();
});

test('a meeting created and edited offline is sent on reconnect', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/calendar');
  await page.getByRole('tab', {name: 'Day'}).click();
  await page.context().setOffline(true);
  await getButton(page, 'New meeting at 14:30').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Site visit');
  await getButton(page, 'Schedule').click();
  await getButton(page, /^Site visit/).click();
  await getButton(page, 'Edit meeting').click();
  await getButton(page, '45 min').click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Pending')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => listMeetingField(fund.manager, 'durationMin')).toEqual([45]);
  await expect(page.getByRole('heading', {name: 'Site visit'})).toBeVisible();
});

test('an offline edit of a meeting that a colleague changed is reported', async ({
  fund,
  openApp,
}) => {
  const meeting = await createMeeting(fund.manager, {startAt: buildInstant(2, '10:00')});
  const page = await openApp(fund.manager, `/meetings/${meeting.id}`);
  await getButton(page, 'Edit meeting').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', {name: 'Title'}).fill('Offline title');
  await getButton(page, 'Save changes').click();
  const colleagueEdit = {title: 'Online title', changeId: randomUUID(), baseVersion: 1};
  await (await createApiClient(fund.colleague)).patch(`/meetings/${meeting.id}`, colleagueEdit);

  await page.context().setOffline(false);

  await expect(page.getByText('Jonas Olsen changed “Online title” first')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Online title'})).toBeVisible();
  await expect(page.getByText('This text was not saved')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`tapping the 28th selects the 28th in ${timezoneId}`, async ({fund, openApp}) => {
    const month = new Date().toLocaleString('en-GB', {month: 'long', timeZone: timezoneId});
    const page = await openApp(fund.manager, '/calendar', {timezoneId});
    const dayCell = getButton(page, new RegExp(`day 28 ${month}`));

    await dayCell.getByText('28').click();

    await expect(dayCell).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('heading', {name: /day 28/})).toBeVisible();
  });
}
