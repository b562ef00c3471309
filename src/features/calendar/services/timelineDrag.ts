import type {MeetingItem} from '@core/api/generated';
import {getMinuteOfDay, MINUTES_PER_DAY, setMinuteOfDay} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';
import type {TimelinePlacement} from './timelineLayout';

const MAX_RESIZE_GRIP_HEIGHT = 24;
const EDGE_HEIGHT = 64;
const MAX_SPEED_POINTS_PER_MS = 0.5;
/** A block that is only held within an edge does not scroll the timeline. */
const MIN_DRAG_DISTANCE = 8;

export type DragMode = 'move' | 'resize';

export interface DragShift {
  mode: DragMode;
  /** The minutes that are added to the start of a moved meeting or the length of a resized one. */
  shiftMin: number;
}

export type TimingEdit = Pick<MeetingItem, 'startAt'> | Pick<MeetingItem, 'durationMin'>;

/** The height at the bottom of a block by which it is resized; 0 if it ends on a later day. */
export function getResizeGripHeight({startMinute, endMinute}: TimelinePlacement): number {
  const height = (endMinute - startMinute) * TIMELINE.pointsPerMinute;
  return endMinute < MINUTES_PER_DAY ? Math.min(height / 3, MAX_RESIZE_GRIP_HEIGHT) : 0;
}

function roundToSteps(minShiftMin: number, maxShiftMin: number): [number, number] {
  const stepMin = TIMELINE.dragStepMin;
  return [Math.ceil(minShiftMin / stepMin) * stepMin, Math.floor(maxShiftMin / stepMin) * stepMin];
}

/** The lowest and highest `shiftMin` that keep the block within its day and one step long. */
export function getShiftRanges({
  meeting: {durationMin},
  startMinute,
  endMinute,
}: TimelinePlacement): Record<DragMode, [number, number]> {
  return {
    move: roundToSteps(-startMinute, MINUTES_PER_DAY - 1 - startMinute),
    resize: roundToSteps(
      Math.min(0, TIMELINE.dragStepMin - durationMin),
      MINUTES_PER_DAY - Math.max(endMinute, durationMin),
    ),
  };
}

export function buildTimingEdit(meeting: MeetingItem, {mode, shiftMin}: DragShift): TimingEdit {
  const {startAt, durationMin} = meeting;
  return mode === 'move'
    ? {startAt: setMinuteOfDay(startAt, getMinuteOfDay(startAt) + shiftMin).toISOString()}
    : {durationMin: durationMin + shiftMin};
}

/**
 * The scroll speed in points per millisecond, negative upwards, which rises as the finger nears an
 * edge. `startY` and `fingerY` are measured from the top of the viewport.
 */
export function getEdgeScrollSpeed(
  startY: number,
  fingerY: number,
  viewportHeight: number,
): number {
  'worklet';
  const direction = fingerY < viewportHeight / 2 ? -1 : 1;
  const edgeDistance = direction < 0 ? fingerY : viewportHeight - fingerY;
  if (edgeDistance >= EDGE_HEIGHT || (fingerY - startY) * direction < MIN_DRAG_DISTANCE) {
    return 0;
  }
  return direction * MAX_SPEED_POINTS_PER_MS * Math.min(1, 1 - edgeDistance / EDGE_HEIGHT);
}
