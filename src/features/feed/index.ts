import type {FeatureDefinition} from '@shared/types/feature';

import {NewsPostFormScreen} from './screens/NewsPostFormScreen';
import {PitchPlayerScreen} from './screens/PitchPlayerScreen';

export {FeedPager} from './components/FeedPager';

export const feedFeature: FeatureDefinition = {
  screens: [
    {
      name: 'PitchPlayer',
      component: PitchPlayerScreen,
      audience: 'member',
      path: 'applications/:applicationId/pitch',
      isModal: true,
    },
    {
      name: 'NewsPostForm',
      component: NewsPostFormScreen,
      audience: 'leadership',
      path: 'news/new',
      isModal: true,
    },
  ],
};
