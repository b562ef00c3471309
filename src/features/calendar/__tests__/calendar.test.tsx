import {act, fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {startOfMonth} from 'date-fns/startOfMonth';
import {Linking} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {setMinuteOfDay} from '@shared/utils/days';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, buildFounder, buildPage, COLLEAGUE} from '@testing/builders';
import {createFakePlatform} from '@testing/fakePlatform';
import {buildFounderApplication} from '@testing/founderBuilders';
import {buildMeeting} from '@testing/meetingBuilders';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

function buildTodayAt(hour) {
  return setMinuteOfDay(new Date(), hour * 60).toISOString();
}

function findButton(name) {
  return screen.findByRole('button', {name});
}

async function renderCalendar(meetings, options = {}) {
  const monthRequests = stubApi('GET /meetings', buildPage(meetings));
  return {monthRequests, ...(await renderApp({path: 'calendar', ...options}))};
}

async function renderMeeting(meeting) {
  stubApi('GET /meetings/:id', meeting);
  return renderApp({path: `meetings/${meeting.id}`});
}

describe('calendar', () => {
  it('shows a meeting across midnight on both days', async () => {
    const meeting = buildMeeting({startAt: buildTodayAt(23.5), durationMin: 60});
    const {user} = await renderCalendar([meeting]);

    await user.press(await screen.findByRole('tab', {name: 'Agenda'}));

    expect(await screen.findAllByText('Partner meeting')).toHaveLength(2);
  });

  it('pages to the next month with a screen reader action', async () => {
    await renderCalendar([]);
    const expectedMonth = format(addMonths(new Date(), 1), 'MMMM yyyy');
    const pager = await screen.findByRole('adjustable', {name: 'Month'});

    fireEvent(pager, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

    expect(await findButton(`${expectedMonth}, go to date`)).toBeOnTheScreen();
  });

  it('prefetches the previous and the next month', async () => {
    const {monthRequests} = await renderCalendar([]);
    const expectedStarts = [-1, 1].map(step =>
      startOfMonth(addMonths(new Date(), step)).toISOString(),
    );

    await screen.findByText('Nothing scheduled');

    expect(monthRequests.map(({query}) => query.start)).toEqual(
      expect.arrayContaining(expectedStarts),
    );
  });

  it('shows only the meetings of the colleague chosen in the filter', async () => {
    const {user} = await renderCalendar([
      buildMeeting({startAt: buildTodayAt(9)}),
      buildMeeting({startAt: buildTodayAt(9), title: 'Audit', attendeeIds: [COLLEAGUE.id]}),
    ]);
    await user.press(await findButton('Mine'));

    await user.press(await findButton(/Colin West/));

    expect(await screen.findByText('Audit')).toBeOnTheScreen();
    expect(screen.queryByText('Partner meeting')).toBeNull();
  });

  it.each([
    ['DE', 'Monday'],
    ['US', 'Sunday'],
    ['EG', 'Saturday'],
  ])('starts the week in region %s on %s', async (region, weekday) => {
    const device = {...createFakePlatform().device, getRegion: () => region};
    await renderCalendar([], {platformOverrides: {device}});
    await screen.findByText('Nothing scheduled');

    const [firstDay] = screen.getAllByLabelText(/no meetings$/);

    expect(firstDay).toHaveAccessibleName(new RegExp(`^${weekday}`));
  });

  it('shows 12-hour times on a device that uses them', async () => {
    const device = {...createFakePlatform().device, uses24HourClock: () => false};

    await renderCalendar([buildMeeting({startAt: buildTodayAt(15)})], {
      platformOverrides: {device},
    });

    expect(await screen.findByText('3:00 PM')).toBeOnTheScreen();
  });

  it('loads a month that failed when Retry is pressed', async () => {
    stubApi('GET /meetings', buildErrorResponse(500, 'internal_error'));
    const {user} = await renderApp({path: 'calendar'});
    const retryButton = await findButton('Retry');
    stubApi('GET /meetings', buildPage([buildMeeting({startAt: buildTodayAt(9)})]));

    await user.press(retryButton);

    expect(await screen.findByText('Partner meeting')).toBeOnTheScreen();
  });
});

describe('agenda', () => {
  async function renderAgendaAfterMeeting() {
    const {user} = await renderCalendar([
      buildMeeting({startAt: addDays(new Date(), -7).toISOString()}),
    ]);
    await user.press(await screen.findByRole('tab', {name: 'Agenda'}));
    return findButton('Show later');
  }

  it('adds earlier days when the user scrolls towards its start', async () => {
    const listChild = await renderAgendaAfterMeeting();

    await fireEventAsync(listChild, 'startReached', {distanceFromStart: 100});

    expect(screen.getByText('Partner meeting')).toBeOnTheScreen();
  });

  it('adds no earlier days before the user scrolls', async () => {
    const listChild = await renderAgendaAfterMeeting();

    await fireEventAsync(listChild, 'startReached', {distanceFromStart: 0});

    expect(screen.queryByText('Partner meeting')).not.toBeOnTheScreen();
  });

  it('adds earlier days when it is pulled down', async () => {
    const listChild = await renderAgendaAfterMeeting();

    await fireEventAsync(listChild, 'refresh');

    expect(screen.getByText('Partner meeting')).toBeOnTheScreen();
  });
});

describe('day timeline', () => {
  const HOUR_HEIGHT = 90;

  async function dragMeeting(y, translationY) {
    const meeting = buildMeeting({startAt: buildTodayAt(10), durationMin: 60});
    const updateRequests = stubApi('PATCH /meetings/:id', meeting);
    const {user} = await renderCalendar([meeting]);
    await user.press(await screen.findByRole('tab', {name: 'Day'}));
    await findButton(/^Partner meeting/);
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`drag-${meeting.id}`), [
        {state: State.ACTIVE, y},
        {state: State.ACTIVE, translationY},
        {state: State.END, translationY},
      ]),
    );
    await waitFor(() => expect(updateRequests).toHaveLength(1));
    return updateRequests[0].body;
  }

  it('moves a meeting that is dragged by its top', async () => {
    expect(await dragMeeting(10, HOUR_HEIGHT)).toMatchObject({startAt: buildTodayAt(11)});
  });

  it('resizes a meeting that is dragged by its lower edge', async () => {
    expect(await dragMeeting(HOUR_HEIGHT - 5, HOUR_HEIGHT / 2)).toMatchObject({durationMin: 90});
  });

  it('keeps a resized meeting at least 15 minutes long', async () => {
    expect(await dragMeeting(HOUR_HEIGHT - 5, -2 * HOUR_HEIGHT)).toMatchObject({durationMin: 15});
  });
});

describe('meeting', () => {
  it('opens the call link when Join is pressed', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    const {user} = await renderMeeting(buildMeeting({location: 'https://meet.example/abc'}));

    await user.press(await findButton('Join'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://meet.example/abc');
  });

  it('names the zone of a series that keeps its time elsewhere', async () => {
    const recurrence = {frequency: 'weekly', untilDate: '2040-03-26'};

    await renderMeeting(buildMeeting({recurrence, timeZone: 'Pacific/Port_Moresby'}));

    expect(await screen.findByText(/on Pacific\/Port Moresby time/)).toBeOnTheScreen();
  });

  it('marks notes written offline as pending', async () => {
    const {user} = await renderMeeting(buildMeeting());
    await user.press(await findButton('Add notes'));
    await setNetworkConnected(false);
    await user.paste(screen.getByPlaceholderText(/Questions to ask/), 'Ask about churn');

    await user.press(await findButton('Done'));

    expect(screen.getByText('Ask about churn')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('More', () => {
  it('shows the next meeting that has not ended', async () => {
    const meetings = [
      buildMeeting({title: 'Ended', startAt: addMinutes(new Date(), -60).toISOString()}),
      buildMeeting({title: 'Upcoming', startAt: addMinutes(new Date(), 60).toISOString()}),
    ];

    await renderCalendar(meetings, {path: 'more'});

    expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  });

  it("loads the next meeting's brief before it is opened", async () => {
    const startAt = addMinutes(new Date(), 60).toISOString();
    const meeting = buildMeeting({startAt, application: buildCard()});
    const briefRequests = stubApi('GET /meetings/:id/brief', {});

    await renderCalendar([meeting], {path: 'more'});

    await waitFor(() => expect(briefRequests[0].params.id).toBe(meeting.id));
  });
});

describe('founder', () => {
  it('books a proposed time in the app', async () => {
    const application = buildFounderApplication();
    const openSlots = ['2040-01-09T10:00:00Z', '2040-01-10T14:00:00Z'];
    const proposal = {id: 'proposal-1', applicationId: application.id, durationMin: 30, openSlots};
    stubApi('GET /founder/applications/:id', application);
    stubApi('GET /founder/schedule', {meetings: [], proposals: [proposal]});
    const pickRequests = stubApi('POST /founder/proposals/:id/pick', ({body}) => body);
    const {user} = await renderApp({
      path: `applications/${application.id}`,
      profile: buildFounder(),
    });
    await user.press((await screen.findAllByRole('radio'))[1]);

    await user.press(await findButton('Book this time'));

    await screen.findByText(/^Booked/);
    expect(pickRequests[0].body).toEqual({startAt: openSlots[1]});
  });
});
