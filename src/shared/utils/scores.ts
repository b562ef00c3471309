export const SCORE_CATEGORIES = [
  'application',
  'deck',
  'traction',
  'team',
  'product',
  'materials',
] as const;

export type ScoreCategory = (typeof SCORE_CATEGORIES)[number];

const HIGH_SCORE = 75;
const MEDIUM_SCORE = 50;

export function getScoreTone(score: number): 'success' | 'primary' | 'warning' {
  if (score >= HIGH_SCORE) {
    return 'success';
  }
  return score >= MEDIUM_SCORE ? 'primary' : 'warning';
}
