import {buildCard, COLLEAGUE} from '@testing/builders';
import {buildRankedCards} from '@testing/dealFlowServer';
import {buildMeeting} from '@testing/meetingBuilders';

import {buildMemberSnapshot} from '../services/widgetSnapshot';

function buildSnapshot(overrides = {}) {
  return buildMemberSnapshot({
    newCards: [],
    newCount: 0,
    meetings: [],
    meetingsFromMs: Date.parse('2040-01-09T00:00:00Z'),
    meetingsUntilMs: Date.parse('2040-01-23T00:00:00Z'),
    todayCounts: {arrivalCount: 5, dayEndsAt: '2040-01-10T00:00:00Z', documentCount: 1},
    unreadCount: 3,
    userId: 'user-mara',
    ...overrides,
  });
}

it('builds version 1 with exactly the fields that the widgets show', () => {
  const newCards = [buildCard({id: 'card-1', name: 'Volt Grid', scoreTotal: 84})];
  const meetings = [buildMeeting({id: 'meeting-1', startAt: '2040-01-09T10:00:00Z'})];

  expect(buildSnapshot({newCards, newCount: 24, meetings})).toStrictEqual({
    version: 1,
    isFounder: false,
    newApplications: {
      newCount: 24,
      topApplications: [
        {
          id: 'card-1',
          name: 'Volt Grid',
          sector: 'Climate',
          score: 84,
          scoreTone: 'success',
          initials: 'VG',
          monogramColor: expect.stringMatching(/^#[\dA-F]{6}$/),
        },
      ],
    },
    today: {
      meetings: [
        {
          id: 'meeting-1',
          title: 'Partner meeting',
          startMs: Date.parse('2040-01-09T10:00:00Z'),
          endMs: Date.parse('2040-01-09T10:30:00Z'),
        },
      ],
      meetingsUntilMs: Date.parse('2040-01-23T00:00:00Z'),
      arrivalCount: 5,
      arrivalDayEndMs: Date.parse('2040-01-10T00:00:00Z'),
      unreadCount: 3,
      documentCount: 1,
    },
  });
});

it('keeps the first three applications', () => {
  const {newApplications} = buildSnapshot({newCards: buildRankedCards('A', 'B', 'C', 'D')});

  expect(newApplications.topApplications.map(({name}) => name)).toEqual(['A', 'B', 'C']);
});

it('writes a missing sector as an empty string', () => {
  const {newApplications} = buildSnapshot({newCards: [buildCard({sector: null})]});

  expect(newApplications.topApplications[0].sector).toBe('');
});

it.each([
  ['Intro call with Acme', 'Intro call · Acme'],
  ['Product demo', 'Product demo · Acme'],
])('titles the linked meeting %j as %j', (title, expectedTitle) => {
  const application = {name: 'Acme'};
  const meetings = [buildMeeting({title, application, startAt: '2040-01-09T10:00:00Z'})];

  expect(buildSnapshot({meetings}).today.meetings[0].title).toBe(expectedTitle);
});

it.each([
  ['ended before the first day', '2040-01-08T23:30:00Z', 0],
  ['runs into the first day', '2040-01-08T23:45:00Z', 1],
  ['is on the last day', '2040-01-22T23:45:00Z', 1],
  ['starts after the last day', '2040-01-23T00:00:00Z', 0],
])('for a meeting that %s at %s holds %d meetings', (_description, startAt, expectedCount) => {
  const {today} = buildSnapshot({meetings: [buildMeeting({startAt})]});

  expect(today.meetings).toHaveLength(expectedCount);
});

it('omits a meeting that the user does not attend', () => {
  const meetings = [buildMeeting({startAt: '2040-01-09T10:00:00Z', attendeeIds: [COLLEAGUE.id]})];

  expect(buildSnapshot({meetings}).today.meetings).toEqual([]);
});

it.each([
  ['newApplications', 'newCards'],
  ['newApplications', 'newCount'],
  ['today', 'meetings'],
  ['today', 'todayCounts'],
])('has no %s section until %s has loaded', (section, source) => {
  expect(buildSnapshot({[source]: undefined})[section]).toBeNull();
});
