import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';

import {stubApi} from '@testing/apiServer';
import {buildCard, buildPage, COLLEAGUE} from '@testing/builders';
import {buildMeeting} from '@testing/meetingBuilders';
import {renderApp} from '@testing/renderApp';

function findButton(name) {
  return screen.findByRole('button', {name});
}

async function renderForm(card) {
  stubApi('GET /applications/:id', card);
  const createRequests = stubApi('POST /meetings', ({body}) => buildMeeting(body));
  const path = card ? `calendar/meeting?applicationId=${card.id}` : 'calendar/meeting';
  return {createRequests, ...(await renderApp({path}))};
}

describe('series form', () => {
  async function renderSeriesForm() {
    const recurrence = {frequency: 'weekly', untilDate: '2040-03-26'};
    const meeting = buildMeeting({seriesId: 'series-1', occurrenceIndex: 1, recurrence});
    stubApi('GET /meetings/:id', meeting);
    const updateRequests = stubApi('PATCH /meetings/:id', meeting);
    const {user} = await renderApp({path: `calendar/meeting?meetingId=${meeting.id}`});
    await user.press(await findButton(/Repeat/));
    await user.press(await findButton('Every month'));
    return {user, updateRequests};
  }

  it('saves a new frequency for the following meetings after a confirmation', async () => {
    const {user, updateRequests} = await renderSeriesForm();
    await user.press(await findButton('Save changes'));

    await user.press(await findButton('Change meetings'));

    const recurrence = {frequency: 'monthly', untilDate: '2040-03-26'};
    await waitFor(() =>
      expect(updateRequests[0].body).toMatchObject({scope: 'following', recurrence}),
    );
  });

  it('names who is busy during a later meeting', async () => {
    const conflict = {startAt: new Date(2040, 1, 9, 10), busyUserIds: [COLLEAGUE.id]};
    stubApi('GET /availability', ({query}) => ({
      busyAttendees: [],
      offHoursUserIds: [],
      suggestions: [],
      laterConflicts: query.frequency === 'monthly' ? [conflict] : [],
    }));

    await renderSeriesForm();

    expect(await screen.findByText('9 Feb 2040 (Colin)')).toBeOnTheScreen();
  });
});

describe('meeting form', () => {
  it('asks for a title', async () => {
    const {user} = await renderForm();

    await user.press(await findButton('Schedule'));

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('shows an error beside a repeat that ends before the meeting', async () => {
    const {user} = await renderForm();
    await user.press(await findButton(/Repeat/));
    await user.press(await findButton('Every month'));
    await user.press(await findButton(/Until/));

    fireEvent.changeText(
      screen.getByLabelText('Pick a date'),
      addDays(new Date(), -1).toISOString(),
    );

    expect(screen.getByText('The repeat cannot end before this meeting.')).toBeOnTheScreen();
  });

  it('does not invite the founders of a private application', async () => {
    const {user, createRequests} = await renderForm(buildCard({isPrivate: true}));

    await user.press(await findButton('Schedule'));

    await waitFor(() => expect(createRequests[0].body.invitesFounders).toBe(false));
  });

  it('adds the lead manager of the application to the team', async () => {
    const {user, createRequests} = await renderForm(buildCard({leadManagerId: COLLEAGUE.id}));

    await user.press(await findButton('Schedule and send invites'));

    await waitFor(() => expect(createRequests[0].body.attendeeIds).toContain(COLLEAGUE.id));
  });

  it('keeps a typed title when an application is linked', async () => {
    stubApi('GET /applications', buildPage([buildCard({name: 'Voltgrid', stage: 'in_review'})]));
    const {user} = await renderApp({path: 'calendar/meeting'});
    await user.paste(await screen.findByLabelText('Title'), 'Site visit');
    await user.press(await findButton(/Link an application/));

    await user.press(await findButton(/Voltgrid/));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Site visit');
  });
});
