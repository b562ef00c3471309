export interface CardDensity {
  /** The card's height in points, divided by the font scale. */
  minHeight: number;
  isCompact: boolean;
  summaryLineCount: number;
  hasMetrics: boolean;
}

const MINIMAL_DENSITY = {minHeight: 0, isCompact: true, summaryLineCount: 2, hasMetrics: false};
const DENSITIES: CardDensity[] = [
  {minHeight: 580, isCompact: false, summaryLineCount: 5, hasMetrics: true},
  {minHeight: 470, isCompact: false, summaryLineCount: 3, hasMetrics: true},
  {minHeight: 385, isCompact: true, summaryLineCount: 3, hasMetrics: true},
  {minHeight: 360, isCompact: true, summaryLineCount: 2, hasMetrics: true},
];

/** Findings take only the height that is left, so they go first; then summary lines and metrics. */
export function getCardDensity(height: number, fontScale: number): CardDensity {
  return DENSITIES.find(({minHeight}) => height / fontScale >= minHeight) ?? MINIMAL_DENSITY;
}
