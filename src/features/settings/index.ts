import type {FeatureDefinition} from '@shared/types/feature';

import {AccountSettingsScreen} from './screens/AccountSettingsScreen';
import {MoreScreen} from './screens/MoreScreen';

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
  ],
};
