import type {FeatureDefinition} from '@shared/types/feature';

import {ApiKeysScreen} from './screens/ApiKeysScreen';
import {InviteMemberScreen} from './screens/InviteMemberScreen';
import {MemberScreen} from './screens/MemberScreen';
import {TeamScreen} from './screens/TeamScreen';

export {SuccessorPicker} from './components/SuccessorPicker';

export const teamFeature: FeatureDefinition = {
  screens: [
    {name: 'Team', component: TeamScreen, audience: 'admin', path: 'team', keepsTabBar: true},
    {
      name: 'InviteMember',
      component: InviteMemberScreen,
      audience: 'admin',
      path: 'team/invite',
      isModal: true,
    },
    {name: 'Member', component: MemberScreen, audience: 'admin', path: 'members/:memberId'},
    {
      name: 'ApiKeys',
      component: ApiKeysScreen,
      audience: 'admin',
      path: 'api-keys',
      keepsTabBar: true,
    },
  ],
};
