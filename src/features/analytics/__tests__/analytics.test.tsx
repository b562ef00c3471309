import {screen} from '@testing-library/react-native';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildUser} from '@testing/builders';
import {renderApp} from '@testing/renderApp';

const ANALYTICS = {
  days: 30,
  current: {applicationCount: 12, averageScore: 64, medianDecisionHours: 20, funnel: []},
  previous: {applicationCount: 10, averageScore: 67, medianDecisionHours: 92, funnel: []},
  weeks: [
    {weekStart: '2026-12-28', count: 9},
    {weekStart: '2027-01-04', count: 3},
  ],
  managers: [],
  passReasons: [],
};

function renderAnalytics(reply) {
  stubApi('GET /analytics', reply);
  return renderApp({path: 'analytics', profile: buildUser({role: 'director'})});
}

it.each([
  'Applications: 12 · +20% from the previous period',
  'Average score: 64 · −3 from the previous period',
  'Median time to first decision: 20 h · 3 days faster from the previous period',
])('summarises a figure as "%s"', async label => {
  await renderAnalytics(ANALYTICS);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('shows the value of a tapped week', async () => {
  const {user} = await renderAnalytics(ANALYTICS);

  await user.press(await screen.findByRole('button', {name: /Week of 28 Dec/}));

  expect(screen.getByText('Week of 28 Dec: 9 applications')).toBeOnTheScreen();
});

it('compares a tapped stage with the previous period', async () => {
  const step = {stage: 'in_review', count: 3};
  const {user} = await renderAnalytics({
    ...ANALYTICS,
    current: {...ANALYTICS.current, funnel: [{...step, conversionPercent: 25}]},
    previous: {...ANALYTICS.previous, funnel: [{...step, conversionPercent: 30}]},
  });

  await user.press(await screen.findByRole('button', {name: /reached In review/}));

  expect(screen.getByText(/conversion −5 points/)).toBeOnTheScreen();
});

it('names the next action when the period is empty', async () => {
  await renderAnalytics({...ANALYTICS, current: {...ANALYTICS.current, applicationCount: 0}});

  expect(await screen.findByText('No applications in 30 days')).toBeOnTheScreen();
});

it('loads the charts when Retry follows a server error', async () => {
  const {user} = await renderAnalytics(buildErrorResponse(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  stubApi('GET /analytics', ANALYTICS);

  await user.press(retryButton);

  expect(await screen.findByText('Applications by week')).toBeOnTheScreen();
});
