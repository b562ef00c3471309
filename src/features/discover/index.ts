import type {FeatureDefinition} from '@shared/types/feature';

import {DiscoverScreen} from './screens/DiscoverScreen';

export const discoverFeature: FeatureDefinition = {
  tabs: [{name: 'Discover', component: DiscoverScreen}],
};
