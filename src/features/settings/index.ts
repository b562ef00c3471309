import type {FeatureDefinition} from '@shared/types/feature';

import {AccountSettingsScreen} from './screens/AccountSettingsScreen';
import {DeleteAccountScreen} from './screens/DeleteAccountScreen';
import {DevicesScreen} from './screens/DevicesScreen';
import {MoreScreen} from './screens/MoreScreen';
import {PasswordScreen} from './screens/PasswordScreen';
import {ProfileScreen} from './screens/ProfileScreen';

export const settingsFeature: FeatureDefinition = {
  tabs: [
    {name: 'More', component: MoreScreen},
    {name: 'FounderSettings', component: AccountSettingsScreen},
  ],
  screens: [
    {
      name: 'Settings',
      component: AccountSettingsScreen,
      audience: 'member',
      path: 'settings',
      keepsTabBar: true,
    },
    {name: 'Profile', component: ProfileScreen, audience: 'everyone', path: 'settings/profile'},
    {name: 'Password', component: PasswordScreen, audience: 'everyone', path: 'settings/password'},
    {name: 'Devices', component: DevicesScreen, audience: 'everyone', path: 'settings/devices'},
    {
      name: 'DeleteAccount',
      component: DeleteAccountScreen,
      audience: 'everyone',
      path: 'settings/delete',
    },
  ],
};
