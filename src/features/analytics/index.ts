import type {FeatureDefinition} from '@shared/types/feature';

import {AnalyticsScreen} from './screens/AnalyticsScreen';

export const analyticsFeature: FeatureDefinition = {
  screens: [
    {
      name: 'Analytics',
      component: AnalyticsScreen,
      audience: 'director',
      path: 'analytics',
      keepsTabBar: true,
    },
  ],
};
