import {getSeededAccount, createApiClient} from '../support/api';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

const manager = getSeededAccount('manager');

async function findSeededMeeting(title) {
  const client = await createApiClient(manager);
  const {data} = await client.get('/meetings', {params: {limit: 200}});
  return data.items.find(meeting => meeting.title === title);
}

test('calendar views', async ({openApp}) => {
  const page = await openApp(manager, '/calendar');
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
