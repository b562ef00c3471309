import {randomUUID} from 'node:crypto';

import {createApiClient, createApplication, getSeededAccount} from '../support/api';
import {API_URL} from '../support/environment';
import {test} from '../support/fixtures';
import {waitForEmail} from '../support/inbox';
import {captureScreen} from './capture';

const manager = getSeededAccount('manager');

async function findSeededMeeting(title) {
  const client = await createApiClient(manager);
  const {data} = await client.get('/meetings', {params: {limit: 200}});
  return data.items.find(meeting => meeting.title === title);
}

test('calendar views', async ({openApp}) => {
  const page = await openApp(manager, '/more');
  await captureScreen(page.getByText(/^(Next|Now)\b/), 'calendar-next-meeting');

  await page.getByRole('button', {name: 'Calendar'}).click();
  const meetingRow = page.getByRole('button', {name: /Follow-up.*Voltgrid/});
  await captureScreen(meetingRow, 'calendar-month');

  await page.getByRole('tab', {name: 'Agenda'}).click();
  await captureScreen(meetingRow, 'calendar-agenda');

  await page.getByRole('tab', {name: 'Day'}).click();
  await captureScreen(meetingRow, 'calendar-day');

  await meetingRow.click();
  const briefHeading = page.getByRole('heading', {name: 'Previous meeting'});
  await captureScreen(briefHeading, 'calendar-meeting');

  const cancelButton = page.getByRole('button', {name: 'Cancel meeting'});
  await cancelButton.scrollIntoViewIfNeeded();
  await captureScreen(cancelButton, 'calendar-meeting-people');
});

test('meeting form with a conflict', async ({openApp}) => {
  const {applicationId} = await findSeededMeeting('Follow-up with Voltgrid');
  const {startAt} = await findSeededMeeting('Financial review with Invoicely');
  const query = new URLSearchParams({applicationId, startAt});
  const page = await openApp(manager, `/calendar/meeting?${query}`);
  await page.getByRole('button', {name: '45 min'}).click();
  await page.getByRole('button', {name: 'Team'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Jonas Olsen'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen(page.getByText('Jonas is busy'), 'calendar-form');

  await page.getByRole('button', {name: 'Voltgrid'}).click();
  await captureScreen(page.getByRole('dialog').getByText('Quillon'), 'calendar-form-application');
});

test('editing a series', async ({fund, openApp}) => {
  const client = await createApiClient(fund.manager);
  const fields = {title: 'Partner meeting', durationMin: 60, timeZone: 'Europe/Berlin'};
  const recurrence = {frequency: 'monthly', untilDate: '2040-03-31'};
  await client.post('/meetings', {...fields, startAt: '2040-01-23T10:00:00Z'});
  const series = {...fields, startAt: '2040-01-09T10:00:00Z', recurrence};
  const {id} = (await client.post('/meetings', series)).data;
  const page = await openApp(fund.manager, `/meetings/${id}`);
  await page.getByRole('button', {name: 'Edit meeting'}).click();
  await page.getByRole('button', {name: 'Repeat'}).click();
  await page.getByRole('button', {name: /^Every other/}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  const conflictNotice = page.getByText('1 later meeting overlaps');
  await conflictNotice.scrollIntoViewIfNeeded();
  await captureScreen(conflictNotice, 'calendar-series-conflict');

  await page.getByRole('button', {name: 'Save changes'}).click();
  const confirmButton = page.getByRole('button', {name: 'Change meetings'});
  await captureScreen(confirmButton, 'calendar-series-confirmation');

  await confirmButton.click();
  const cancelButton = page.getByRole('button', {name: 'Cancel meeting'});
  await cancelButton.scrollIntoViewIfNeeded();
  await captureScreen(page.getByText('on Europe/Berlin time'), 'calendar-series');

  await client.post(`/meetings/${id}/cancel`, {changeId: randomUUID(), baseVersion: 2});
  await captureScreen(page.getByText('This meeting was cancelled'), 'calendar-meeting-cancelled');
});

test('hint, loading and error states', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/calendar', {seenHints: []});
  await captureScreen(page.getByRole('tooltip'), 'calendar-hint');

  await page.route(`${API_URL}/meetings/*`, () => {});
  await page.goto(`/meetings/${randomUUID()}`);
  await captureScreen(page.getByLabel('Loading'), 'calendar-meeting-loading');

  await page.route(`${API_URL}/meetings/*`, route => route.fulfill({status: 500}));
  await page.reload();
  await captureScreen(page.getByRole('button', {name: 'Retry'}), 'calendar-meeting-error');
});

test('proposing times', async ({openApp}) => {
  const {applicationId} = await findSeededMeeting('Follow-up with Voltgrid');
  const page = await openApp(manager, `/applications/${applicationId}/propose`);
  const freeTimes = page.getByRole('button', {name: /^\d\d:\d\d$/});
  await freeTimes.nth(1).click();
  await freeTimes.nth(6).click();
  await captureScreen(page.getByRole('button', {name: 'Send 2 times'}), 'calendar-propose');
});

test('calendar settings', async ({openApp}) => {
  const page = await openApp(manager, '/settings/calendar');
  await captureScreen(
    page.getByRole('button', {name: 'Create a private link'}),
    'calendar-settings',
  );
});

test('the founder picks a time', async ({fund, openApp}) => {
  const {id, founder} = await createApplication(fund, {name: 'Voltgrid'});
  const client = await createApiClient(fund.manager);
  const {data: user} = await client.get('/me');
  const params = {startAt: new Date(), durationMin: 45, attendeeIds: user.id};
  const {starts} = (await client.get('/free-times', {params})).data;
  await client.put(`/applications/${id}/proposal`, {
    id: randomUUID(),
    title: 'Intro call with Voltgrid',
    durationMin: 45,
    attendeeIds: [user.id],
    slots: [starts[10], starts[14], starts[20]],
  });

  const managerPage = await openApp(fund.manager, `/applications/${id}`);
  const withdrawButton = managerPage.getByRole('button', {name: 'Withdraw'});
  await withdrawButton.scrollIntoViewIfNeeded();
  await captureScreen(withdrawButton, 'calendar-proposal-open');

  const page = await openApp(founder, `/applications/${id}`);
  const bookButton = page.getByRole('button', {name: 'Book this time'});
  await page.getByRole('radio').nth(1).click();
  await bookButton.scrollIntoViewIfNeeded();
  await captureScreen(bookButton, 'calendar-pick-in-app');

  const email = await waitForEmail(founder.email, /Pick a time/);
  await page.goto(email.text.match(/http\S+\/meet\/\S+/)[0]);
  await page.getByRole('radio').nth(1).check();
  await captureScreen(bookButton, 'calendar-pick-page');

  await bookButton.click();
  await captureScreen(page.getByRole('heading', {name: 'is booked'}), 'calendar-pick-booked');
});

test('empty and offline calendar with a 12-hour clock', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/calendar', {locale: 'en-US'});
  await page.getByRole('tab', {name: 'Agenda'}).click();
  await captureScreen(page.getByRole('button', {name: 'Show later'}), 'calendar-empty');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Nothing scheduled'}).click();
  await page
    .getByRole('textbox', {name: 'Title'})
    .fill('Brightpath Advanced Materials and Coatings Research site visit');
  await page.getByRole('button', {name: 'Repeat'}).click();
  await page.getByRole('button', {name: /^Every \w+day/}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen(page.getByRole('button', {name: 'Until'}), 'calendar-form-offline');

  await page.getByRole('button', {name: 'Schedule', exact: true}).click();
  await captureScreen(page.getByText('Pending').first(), 'calendar-offline');
});
