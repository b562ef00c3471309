import type {FeatureDefinition} from '@shared/types/feature';

import {ImportExportScreen} from './screens/ImportExportScreen';
import {ImportScreen} from './screens/ImportScreen';

export const importsFeature: FeatureDefinition = {
  screens: [
    {
      name: 'ImportExport',
      component: ImportExportScreen,
      audience: 'leadership',
      path: 'imports',
      keepsTabBar: true,
    },
    {name: 'Import', component: ImportScreen, audience: 'leadership', path: 'imports/:importId'},
  ],
};
