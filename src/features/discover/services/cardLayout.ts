import {TEXT_VARIANTS} from '@shared/constants/theme.config';

const BADGE_PADDING = 8;
export const BADGE_ROW_GAP = 6;
const METRICS_PADDING = 16;
// Card heights divided by the font scale.
const MIN_REGULAR_HEIGHT = 470;
const MIN_LONG_SUMMARY_HEIGHT = 560;

type OptionalPart = 'badgeRow' | 'summaryLine' | 'metrics';

interface CardMeasurements {
  cardHeight: number;
  /** The header, the category scores and the footer, which are never dropped. */
  requiredHeight: number;
  /** The rows that all of the card's badges need. */
  badgeRowCount: number;
  fontScale: number;
}

interface CardLayout {
  isCompact: boolean;
  /** The card's vertical padding. */
  padding: number;
  gap: number;
  /** How many of each part fit. */
  partCounts: Record<OptionalPart, number>;
}

/** Includes the gap to the next row. */
export function getBadgeRowHeight(fontScale: number): number {
  return TEXT_VARIANTS.label.lineHeight * fontScale + BADGE_PADDING + BADGE_ROW_GAP;
}

function listPartsByPriority(badgeRowCount: number, hasLongSummary: boolean): OptionalPart[] {
  return [
    'badgeRow',
    'summaryLine',
    ...Array<OptionalPart>(badgeRowCount - 1).fill('badgeRow'),
    'summaryLine',
    'metrics',
    ...Array<OptionalPart>(hasLongSummary ? 3 : 1).fill('summaryLine'),
  ];
}

/** Fits whole parts in order of priority. Findings take the height that remains, so they go first. */
export function computeCardLayout({
  cardHeight,
  requiredHeight,
  badgeRowCount,
  fontScale,
}: CardMeasurements): CardLayout {
  const isCompact = cardHeight / fontScale < MIN_REGULAR_HEIGHT;
  const hasLongSummary = cardHeight / fontScale >= MIN_LONG_SUMMARY_HEIGHT;
  const padding = isCompact ? 12 : 16;
  const gap = isCompact ? 8 : 12;
  const {body, label, subheading} = TEXT_VARIANTS;
  const partHeights = {
    badgeRow: getBadgeRowHeight(fontScale),
    summaryLine: body.lineHeight * fontScale,
    metrics: (label.lineHeight + subheading.lineHeight) * fontScale + METRICS_PADDING,
  };

  const partCounts = {badgeRow: 0, summaryLine: 0, metrics: 0};
  // One gap is above the category scores.
  let freeHeight = cardHeight - requiredHeight - 2 * padding - gap;
  for (const part of listPartsByPriority(badgeRowCount, hasLongSummary)) {
    const height = partHeights[part] + (partCounts[part] === 0 ? gap : 0);
    if (height <= freeHeight) {
      partCounts[part] += 1;
      freeHeight -= height;
    }
  }
  return {isCompact, padding, gap, partCounts};
}
