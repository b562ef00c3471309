import type {FeatureDefinition} from '@shared/types/feature';

import {NewPitchScreen} from './screens/NewPitchScreen';
import {PaidPitchScreen} from './screens/PaidPitchScreen';
import {PitchScreen} from './screens/PitchScreen';

export {PitchVideo} from './components/PitchVideo';
export {PlaybackBar} from './components/PlaybackBar';

export const pitchFeature: FeatureDefinition = {
  tabs: [{name: 'Pitch', component: PitchScreen}],
  screens: [
    {
      name: 'NewPitch',
      component: NewPitchScreen,
      audience: 'founder',
      path: 'pitch/new',
      isModal: true,
    },
    {
      name: 'PaidPitch',
      component: PaidPitchScreen,
      audience: 'founder',
      path: 'pitch/payment',
      isModal: true,
    },
  ],
};
