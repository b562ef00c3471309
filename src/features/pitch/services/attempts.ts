import type {PitchApplication, PitchOptions} from '@core/api/generated';

/** Returns the first application whose startup can generate a video without paying. */
export function findApplicationWithAttempt({
  applications,
}: PitchOptions): PitchApplication | undefined {
  return applications.find(({nextAttempt}) => nextAttempt !== 'payment_required');
}
