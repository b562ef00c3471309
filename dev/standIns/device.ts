import noop from 'lodash-es/noop';

import type {DeviceService} from '@shared/types/platform';

import {version} from '../../package.json';

const {hour12, locale, timeZone} = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

export const device: DeviceService = {
  getDeviceName: () => 'Browser preview',
  getAppVersion: () => version,
  getTimeZone: () => timeZone,
  getRegion: () => new Intl.Locale(locale).maximize().region ?? 'US',
  uses24HourClock: () => !hour12,
  hideSplashScreen: noop,
};
