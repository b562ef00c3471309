import {act} from '@testing-library/react-native';
import range from 'lodash-es/range';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

const START_X = 100;

/**
 * Drags the pan gesture `testId` sideways by `distance` points. Each frame has its own `act`,
 * because `fireGestureHandler` would batch the renders of all frames into one.
 */
export async function dragHorizontally(testId, distance, {frameCount = 2} = {}) {
  const events = range(frameCount + 1).map(index => {
    const translationX = (distance * index) / frameCount;
    const x = START_X + translationX;
    const position = {x, y: 0, absoluteX: x, absoluteY: 0};
    return {...position, translationX, translationY: 0, velocityX: 0};
  });
  const getHandlers = () => getByGestureTestId(testId).handlers;

  await act(async () => getHandlers().onStart(events[0]));
  for (const event of events) {
    await act(async () => getHandlers().onUpdate(event));
  }
  await act(async () => getHandlers().onEnd(events.at(-1), true));
}
