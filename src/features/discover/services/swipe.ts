/** The horizontal drag, in points, past which releasing the card decides it. */
export const COMMIT_DISTANCE = 110;
const MIN_FLING_DISTANCE = 24;
const MIN_FLING_POINTS_PER_SEC = 700;

export type SwipeStage = 'in_review' | 'passed';

/** Returns the stage that a released card moves to, or null when it springs back. */
export function getSwipeStage(translationX: number, velocityX: number): SwipeStage | null {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isFling = distance >= MIN_FLING_DISTANCE && outwardVelocity >= MIN_FLING_POINTS_PER_SEC;
  const isReversed = outwardVelocity <= -MIN_FLING_POINTS_PER_SEC;
  if (isFling || (distance >= COMMIT_DISTANCE && !isReversed)) {
    return translationX > 0 ? 'in_review' : 'passed';
  }
  return null;
}
