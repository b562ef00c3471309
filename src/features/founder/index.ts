import type {FeatureDefinition} from '@shared/types/feature';

import {ApplyToFundScreen} from './screens/ApplyToFundScreen';
import {CoFoundersScreen} from './screens/CoFoundersScreen';
import {FounderApplicationFormScreen} from './screens/FounderApplicationFormScreen';
import {FounderApplicationScreen} from './screens/FounderApplicationScreen';
import {FounderApplicationsScreen} from './screens/FounderApplicationsScreen';
import {InviteCoFounderScreen} from './screens/InviteCoFounderScreen';
import {NewApplicationFormScreen} from './screens/NewApplicationFormScreen';

export const founderFeature: FeatureDefinition = {
  tabs: [{name: 'Applications', component: FounderApplicationsScreen}],
  screens: [
    {
      name: 'FounderApplication',
      component: FounderApplicationScreen,
      audience: 'founder',
      path: 'applications/:applicationId',
      keepsTabBar: true,
    },
    {
      name: 'FounderApplicationForm',
      component: FounderApplicationFormScreen,
      audience: 'founder',
      path: 'applications/:applicationId/edit',
      isModal: true,
    },
    {name: 'ApplyToFund', component: ApplyToFundScreen, audience: 'founder', path: 'apply'},
    {
      name: 'NewApplicationForm',
      component: NewApplicationFormScreen,
      audience: 'founder',
      isModal: true,
    },
    {name: 'CoFounders', component: CoFoundersScreen, audience: 'founder', path: 'co-founders'},
    {name: 'InviteCoFounder', component: InviteCoFounderScreen, audience: 'founder', isModal: true},
  ],
};
