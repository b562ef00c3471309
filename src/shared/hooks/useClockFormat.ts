import {format} from 'date-fns/format';
import {useCallback} from 'react';

import {usePlatform} from './usePlatform';

/** Returns a formatter for the time of day in the device's 12- or 24-hour style. */
export function useClockFormat(): (instant: Date | string) => string {
  const pattern = usePlatform().device.uses24HourClock() ? 'HH:mm' : 'h:mm a';
  return useCallback(instant => format(instant, pattern), [pattern]);
}
