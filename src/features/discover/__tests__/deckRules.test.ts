import {matchesQuery} from '@core/applications/cardList';
import {filtersChanged, reviewSlice} from '@core/applications/reviewSlice';
import {sessionEnded} from '@core/session/sessionSlice';
import {buildCard} from '@testing/builders';

import {computeCardLayout} from '../services/cardLayout';
import {getSwipeStage} from '../services/swipe';
import {countDecisions} from '../services/todayDecisions';

const NOON = new Date(2027, 0, 12, 12).getTime();

function buildChange(fromStage, toStage, createdAt = new Date(NOON)) {
  return {applicationId: 'voltgrid', fromStage, toStage, createdAt: createdAt.toISOString()};
}

it.each([
  ['a long drag right', 120, 0, 'in_review'],
  ['a long drag left', -120, 0, 'passed'],
  ['a short fling right', 40, 900, 'in_review'],
  ['a short fling left', -40, -900, 'passed'],
  ['a short, slow drag', 60, 100, null],
  ['a fast movement of a few points', 10, 2000, null],
  ['a long drag that is flung back', 150, -900, null],
])('resolves %s', (_description, translationX, velocityX, expectedStage) => {
  expect(getSwipeStage(translationX, velocityX)).toBe(expectedStage);
});

it.each([
  ['just after local midnight', [buildChange('new', 'passed', new Date(2027, 0, 12, 0, 1))], 0, 1],
  ['just before it', [buildChange('new', 'passed', new Date(2027, 0, 11, 23, 59))], 0, 0],
  ['that moved on', [buildChange('new', 'in_review'), buildChange('in_review', 'pipeline')], 1, 0],
  ['that was restored', [buildChange('new', 'passed'), buildChange('passed', 'new')], 0, 0],
  ['between later stages', [buildChange('in_review', 'pipeline')], 0, 0],
])('counts a change %s', (_description, changes, takenCount, passedCount) => {
  expect(countDecisions(changes, NOON)).toEqual({takenCount, passedCount});
});

it.each([
  ['a regular phone', 540, 1, {badgeRow: 3, summaryLine: 3, metrics: 1}],
  ['a short phone', 360, 1, {badgeRow: 3, summaryLine: 1, metrics: 0}],
  ['a short phone with large text', 320, 1.3, {badgeRow: 1, summaryLine: 1, metrics: 0}],
  ['a card with room for the scores only', 240, 1.3, {badgeRow: 0, summaryLine: 0, metrics: 0}],
])('fits whole parts of a card on %s', (_description, cardHeight, fontScale, expectedCounts) => {
  const layout = computeCardLayout({cardHeight, requiredHeight: 200, badgeRowCount: 3, fontScale});

  expect(layout.partCounts).toEqual(expectedCounts);
});

it('ignores case in the sector filter', () => {
  expect(matchesQuery(buildCard({sector: 'robotics'}), {sectors: ['Robotics']})).toBe(true);
});

it('resets the filters on sign-out', () => {
  const filteredState = reviewSlice.reducer(undefined, filtersChanged({minScore: 75}));

  expect(reviewSlice.reducer(filteredState, sessionEnded()).filters).toEqual({});
});
