import type {FeatureDefinition} from '@shared/types/feature';

import {ApplicationScreen} from './screens/ApplicationScreen';
import {DocumentRequestFormScreen} from './screens/DocumentRequestFormScreen';

export {CommentsSheet} from './components/CommentsSheet';
export {CurrencyRow} from './components/CurrencyRow';
export {ScoreExplanation} from './components/ScoreExplanation';

export const applicationsFeature: FeatureDefinition = {
  screens: [
    {
      name: 'Application',
      component: ApplicationScreen,
      audience: 'member',
      path: 'applications/:applicationId',
    },
    {
      name: 'DocumentRequestForm',
      component: DocumentRequestFormScreen,
      audience: 'member',
      path: 'applications/:applicationId/request-document',
      isModal: true,
    },
  ],
};
