import BootSplash from 'react-native-bootsplash';
import {getBuildNumber, getModel, getSystemName, getVersion} from 'react-native-device-info';
import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';

import type {DeviceService} from '@shared/types/platform';

export const device: DeviceService = {
  getDeviceName: () => `${getModel()} (${getSystemName()})`,
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  getRegion: getCountry,
  getTimeZone,
  uses24HourClock,
  hideSplashScreen: () => BootSplash.hide({fade: true}),
};
