import {addDays} from 'date-fns/addDays';
import {daysInWeek} from 'date-fns/constants';
import {startOfWeek} from 'date-fns/startOfWeek';
import range from 'lodash-es/range';

import {usePlatform} from '@shared/hooks/usePlatform';

// Hermes has no `Intl.Locale.getWeekInfo`, so these are the regions of Unicode CLDR's week data.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

/** The first day of the week in the device's region; Sunday is 0. */
export function useWeekStart(): 0 | 1 | 6 {
  const region = usePlatform().device.getRegion();
  if (SUNDAY_REGIONS.includes(region)) {
    return 0;
  }
  return SATURDAY_REGIONS.includes(region) ? 6 : 1;
}

/** The seven days of the week that contains `day`. */
export function useWeekDays(day = new Date()): Date[] {
  const firstDay = startOfWeek(day, {weekStartsOn: useWeekStart()});
  return range(daysInWeek).map(index => addDays(firstDay, index));
}
