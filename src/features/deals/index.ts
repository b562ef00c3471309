import type {FeatureDefinition} from '@shared/types/feature';

import {DealFormScreen} from './screens/DealFormScreen';
import {FundProfileScreen} from './screens/FundProfileScreen';
import {InviteFounderScreen} from './screens/InviteFounderScreen';
import {ShareFormLinkScreen} from './screens/ShareFormLinkScreen';

export {FactsEditor} from './components/FactsEditor';
export {FactsSummary} from './components/FactsSummary';
export {FormLoader} from './components/FormLoader';
export {buildFormValues} from './services/factsForm';

export const dealsFeature: FeatureDefinition = {
  screens: [
    {
      name: 'DealForm',
      component: DealFormScreen,
      audience: 'member',
      path: 'deal-form/:applicationId?',
      isModal: true,
    },
    {
      name: 'InviteFounder',
      component: InviteFounderScreen,
      audience: 'member',
      path: 'applications/:applicationId/invite',
      isModal: true,
    },
    {name: 'ShareFormLink', component: ShareFormLinkScreen, audience: 'member', path: 'form-link'},
    {
      name: 'FundProfile',
      component: FundProfileScreen,
      audience: 'leadership',
      path: 'fund-profile',
    },
  ],
};
