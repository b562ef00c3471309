import {clamp, interpolate} from 'react-native-reanimated';

export const BOARD_STAGES = ['new', 'in_review', 'pipeline', 'portfolio'] as const;
const LAST_COLUMN_INDEX = BOARD_STAGES.length - 1;
/** With a column's own padding, it makes the 16-point page margin. */
export const BOARD_PADDING = 10;
export const COLUMN_PADDING = 6;
const NEXT_COLUMN_VISIBLE_WIDTH = 60;
const MAX_COLUMN_WIDTH = 380;
const EDGE_ZONE_WIDTH = 40;
const MIN_TRAVEL_TOWARDS_EDGE = 10;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

export type BoardStage = (typeof BOARD_STAGES)[number];

export interface BoardLayout {
  viewportWidth: number;
  columnWidth: number;
  cardWidth: number;
  maxScrollX: number;
}

/** The finger in the window, and the point within the card at which it holds it. */
export interface DragPosition {
  startX: number;
  fingerX: number;
  fingerY: number;
  gripX: number;
  gripY: number;
}

export function getBoardLayout(viewportWidth: number): BoardLayout {
  const availableWidth = viewportWidth - BOARD_PADDING - NEXT_COLUMN_VISIBLE_WIDTH;
  const columnWidth = Math.min(availableWidth, MAX_COLUMN_WIDTH);
  const contentWidth = BOARD_STAGES.length * columnWidth + 2 * BOARD_PADDING;
  return {
    viewportWidth,
    columnWidth,
    cardWidth: columnWidth - 2 * COLUMN_PADDING,
    maxScrollX: Math.max(contentWidth - viewportWidth, 0),
  };
}

/** Returns the index of the column at `contentX`, which is measured from the board's left end. */
export function getColumnIndex(contentX: number, {columnWidth}: BoardLayout): number {
  'worklet';
  return clamp(Math.floor((contentX - BOARD_PADDING) / columnWidth), 0, LAST_COLUMN_INDEX);
}

/**
 * Returns the index of the column under the finger or, while that is still `sourceIndex`, under the
 * card's centre. Only a strip of the next column is visible, which the card reaches first.
 */
export function getDropIndex(
  sourceIndex: number,
  {fingerX, gripX}: DragPosition,
  scrollX: number,
  layout: BoardLayout,
): number {
  'worklet';
  const fingerIndex = getColumnIndex(fingerX + scrollX, layout);
  if (fingerIndex !== sourceIndex) {
    return fingerIndex;
  }
  return getColumnIndex(fingerX - gripX + layout.cardWidth / 2 + scrollX, layout);
}

/** Returns points per millisecond, which grow as `fingerX` nears an edge; negative is leftwards. */
export function getEdgeScrollSpeed(
  startX: number,
  fingerX: number,
  {viewportWidth}: BoardLayout,
): number {
  'worklet';
  const speed = interpolate(
    fingerX,
    [0, EDGE_ZONE_WIDTH, viewportWidth - EDGE_ZONE_WIDTH, viewportWidth],
    [-MAX_SCROLL_POINTS_PER_MS, 0, 0, MAX_SCROLL_POINTS_PER_MS],
    'clamp',
  );
  // A card that is lifted inside an edge zone must not scroll away from under the finger.
  return (fingerX - startX) * Math.sign(speed) >= MIN_TRAVEL_TOWARDS_EDGE ? speed : 0;
}
