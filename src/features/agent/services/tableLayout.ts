import clamp from 'lodash-es/clamp';
import unzip from 'lodash-es/unzip';

import type {TextRun} from './markdownTree';

const CHARACTER_WIDTH = 8;
export const CELL_GAP = 12;
const MIN_LINE_LENGTH = 4;
const MAX_LINE_LENGTH = 18;
const FIGURE_PATTERN = /^(–|\D{0,4}[\d.,]+\S{0,4}( mo)?)$/;

export interface ColumnLayout {
  minWidth: number;
  /** The column's share of any spare width. */
  flexGrow: number;
  isNumeric: boolean;
  isRightAligned: boolean;
  paddingLeft: number;
}

/** Text may wrap onto a second line between words; a figure may not. */
function getLineLength(text: string): number {
  const wordLengths = text.split(' ').map(word => word.length);
  return FIGURE_PATTERN.test(text)
    ? text.length + 1
    : Math.max(text.length / 2 + 1, ...wordLengths);
}

/** Rows are laid out one by one, so the widths that align them are estimated from the text. */
export function computeColumnLayouts(rows: TextRun[][], fontScale: number): ColumnLayout[] {
  return unzip(rows).map((cells, index) => {
    const texts = cells.map(({text}) => text);
    const lineLength = clamp(
      Math.max(...texts.map(getLineLength)),
      MIN_LINE_LENGTH,
      MAX_LINE_LENGTH,
    );
    const isRightAligned =
      index > 0 && texts.slice(1).every(text => text.length <= MAX_LINE_LENGTH);
    // Left-aligned text would otherwise start right beside a right-aligned neighbour.
    const paddingLeft = index > 0 && !isRightAligned ? CELL_GAP : 0;
    return {
      isRightAligned,
      paddingLeft,
      minWidth: lineLength * CHARACTER_WIDTH * fontScale + paddingLeft,
      flexGrow: Math.max(...texts.map(text => text.length)),
      isNumeric: texts.slice(1).every(text => FIGURE_PATTERN.test(text)),
    };
  });
}
