import {format} from 'date-fns/format';

import {buildMeeting} from '@testing/meetingBuilders';

import {groupMeetingsByDay} from '../services/meetingDays';
import {resolveMeetings} from '../services/meetingSelectors';
import {findCallUrl} from '../services/meetingText';
import {getEdgeScrollSpeed} from '../services/timelineDrag';
import {layOutMeetings} from '../services/timelineLayout';

function buildMeetingAt(localTime, durationMin, overrides = {}) {
  return buildMeeting({startAt: new Date(localTime).toISOString(), durationMin, ...overrides});
}

function buildPendingSeries(localTime, frequency, untilDate, overrides = {}) {
  const meeting = buildMeetingAt(localTime, 30, {recurrence: {frequency, untilDate}, ...overrides});
  return resolveMeetings([], [{kind: 'createMeeting', payload: {meeting}}]);
}

function formatStarts(meetings) {
  return meetings.map(({startAt}) => format(startAt, 'MM-dd HH:mm'));
}

describe('groupMeetingsByDay', () => {
  it('leaves a meeting that ends at midnight off the next day', () => {
    const meetingsByDay = groupMeetingsByDay([buildMeetingAt('2040-01-09T23:30', 30)]);

    expect(Object.keys(meetingsByDay)).toEqual(['2040-01-09']);
  });
});

describe('layOutMeetings', () => {
  it('puts overlapping meetings side by side and reuses a free column', () => {
    const meetings = [
      buildMeetingAt('2040-01-09T09:00', 60),
      buildMeetingAt('2040-01-09T09:30', 90),
      buildMeetingAt('2040-01-09T10:00', 30),
      buildMeetingAt('2040-01-09T11:00', 30),
    ];

    const placements = layOutMeetings(meetings, new Date(2040, 0, 9));

    expect(placements.map(({columnIndex}) => columnIndex)).toEqual([0, 1, 0, 0]);
    expect(placements.map(({columnCount}) => columnCount)).toEqual([2, 2, 2, 1]);
  });

  it('starts the rest of a meeting across midnight at the top of the second day', () => {
    const meeting = buildMeetingAt('2040-01-09T23:30', 90);

    const [placement] = layOutMeetings([meeting], new Date(2040, 0, 10));

    expect(placement).toMatchObject({startMinute: 0, endMinute: 60});
  });
});

describe('a series that waits in the offline queue', () => {
  it('has the occurrence ids that the server derives', () => {
    const id = '6ba7b810-ffff-41d1-80b4-00c04fd430c8';

    const series = buildPendingSeries('2040-01-09T10:00', 'weekly', '2040-01-23', {id});

    expect(series.map(meeting => meeting.id.split('-')[1])).toEqual(['ffff', '0000', '0001']);
  });

  it('repeats monthly from the 31st on the last day of shorter months', () => {
    const series = buildPendingSeries('2027-01-31T10:00', 'monthly', '2027-03-31');

    expect(formatStarts(series)).toEqual(['01-31 10:00', '02-28 10:00', '03-31 10:00']);
  });

  it('moves the following occurrences with an edited one', () => {
    const series = buildPendingSeries('2040-01-09T10:00', 'weekly', '2040-01-23');
    const edits = {startAt: new Date('2040-01-17T15:00').toISOString()};

    const meetings = resolveMeetings(series, [
      {kind: 'updateMeeting', payload: {meeting: series[1], scope: 'following', edits}},
    ]);

    expect(formatStarts(meetings)).toEqual(['01-09 10:00', '01-17 15:00', '01-24 15:00']);
  });
});

describe('a change of recurrence that waits in the offline queue', () => {
  const changeId = '6ba7b810-0010-41d1-80b4-00c04fd430c8';

  function buildChange(meeting, recurrence) {
    const payload = {meeting, changeId, scope: 'following', edits: {recurrence}};
    return {kind: 'updateMeeting', payload};
  }

  function buildWeeklySeries() {
    return buildPendingSeries('2040-01-09T10:00', 'weekly', '2040-01-23');
  }

  it.each([
    [{frequency: 'weekly', untilDate: '2040-01-31'}, ['01-09', '01-16', '01-23', '01-30']],
    [{frequency: 'weekly', untilDate: '2040-01-22'}, ['01-09', '01-16']],
    [{frequency: 'monthly', untilDate: '2040-02-29'}, ['01-09', '01-16', '02-16']],
    [null, ['01-09', '01-16']],
  ])('applies %j from the edited occurrence on', (recurrence, expectedDays) => {
    const series = buildWeeklySeries();

    const meetings = resolveMeetings(series, [buildChange(series[1], recurrence)]);

    expect(formatStarts(meetings)).toEqual(expectedDays.map(day => `${day} 10:00`));
  });

  it('reuses an occurrence on a new date and derives the other ids as the server does', () => {
    const series = buildWeeklySeries();
    const change = buildChange(series[0], {frequency: 'biweekly', untilDate: '2040-02-06'});

    const ids = resolveMeetings(series, [change]).map(({id}) => id);

    expect(ids).toEqual([series[0].id, series[2].id, '6ba7b810-0012-41d1-80b4-00c04fd430c8']);
  });

  it.each(['weekly', 'biweekly'])(
    'changes nothing in a cache that has the %s result',
    frequency => {
      const series = buildPendingSeries('2040-01-09T10:00', 'weekly', '2040-01-30');
      const change = buildChange(series[1], {frequency, untilDate: '2040-02-29'});
      const expectedMeetings = resolveMeetings(series, [change]);

      expect(resolveMeetings(expectedMeetings, [change])).toEqual(expectedMeetings);
    },
  );
});

describe('getEdgeScrollSpeed', () => {
  it.each([
    ['up at the top edge', 300, 10, -1],
    ['down at the bottom edge', 300, 590, 1],
    ['nowhere in the middle', 100, 300, 0],
    ['nowhere while a block within an edge is only held', 590, 592, 0],
  ])('scrolls %s', (_name, startY, fingerY, expectedSign) => {
    expect(Math.sign(getEdgeScrollSpeed(startY, fingerY, 600))).toBe(expectedSign);
  });
});

describe('findCallUrl', () => {
  it.each([
    ['https://meet.example/abc?pwd=1', 'https://meet.example/abc?pwd=1'],
    ['meet.example/abc-def', 'https://meet.example/abc-def'],
    ['Room 2 or https://meet.example/abc.', 'https://meet.example/abc'],
    ['Marktstr. 4/2, Berlin', undefined],
    ['tel:+4930123456', undefined],
  ])('reads %p as %p', (location, expectedUrl) => {
    expect(findCallUrl(location)).toBe(expectedUrl);
  });
});
