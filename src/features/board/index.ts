import type {FeatureDefinition} from '@shared/types/feature';

import {BoardScreen} from './screens/BoardScreen';
import {PassedScreen} from './screens/PassedScreen';
import {PassNoteScreen} from './screens/PassNoteScreen';
import {SearchScreen} from './screens/SearchScreen';

export {MoveSheet} from './components/MoveSheet';

export const boardFeature: FeatureDefinition = {
  tabs: [{name: 'Board', component: BoardScreen}],
  screens: [
    {name: 'Search', component: SearchScreen, audience: 'member', path: 'search'},
    {name: 'Passed', component: PassedScreen, audience: 'member', path: 'passed'},
    {
      name: 'PassNote',
      component: PassNoteScreen,
      audience: 'member',
      path: 'passed/:applicationId/note',
      isModal: true,
    },
  ],
};
