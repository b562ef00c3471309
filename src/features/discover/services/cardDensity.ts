/** In points, including the gap to the next row. */
export const BADGE_ROW_HEIGHT = 30;

interface CardDensity {
  /** The least height for this density, in points and without the badges. */
  minHeight: number;
  isCompact: boolean;
  summaryLineCount: number;
  hasMetrics: boolean;
}

const MINIMAL_DENSITY = {minHeight: 0, isCompact: true, summaryLineCount: 1, hasMetrics: false};
const DENSITIES: CardDensity[] = [
  {minHeight: 530, isCompact: false, summaryLineCount: 5, hasMetrics: true},
  {minHeight: 440, isCompact: false, summaryLineCount: 3, hasMetrics: true},
  {minHeight: 350, isCompact: true, summaryLineCount: 3, hasMetrics: true},
  {minHeight: 328, isCompact: true, summaryLineCount: 2, hasMetrics: true},
  {minHeight: 288, isCompact: true, summaryLineCount: 3, hasMetrics: false},
  {minHeight: 245, isCompact: true, summaryLineCount: 2, hasMetrics: false},
];

/**
 * Findings take only the height that is left, so they go first; then summary lines and metrics.
 * `height` is the card's height divided by the font scale.
 */
export function getCardDensity(height: number, badgeRowCount: number): CardDensity {
  const remainingHeight = height - badgeRowCount * BADGE_ROW_HEIGHT;
  return DENSITIES.find(({minHeight}) => remainingHeight >= minHeight) ?? MINIMAL_DENSITY;
}
