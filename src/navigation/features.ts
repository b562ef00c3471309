import type {UserProfile} from '@core/api/generated';
import {isInAudience} from '@core/session/useCurrentUser';
import {agentFeature} from '@features/agent';
import {analyticsFeature} from '@features/analytics';
import {applicationsFeature} from '@features/applications';
import {boardFeature} from '@features/board';
import {calendarFeature} from '@features/calendar';
import {chatsFeature} from '@features/chats';
import {dealsFeature} from '@features/deals';
import {discoverFeature} from '@features/discover';
import {feedFeature} from '@features/feed';
import {founderFeature} from '@features/founder';
import {importsFeature} from '@features/imports';
import {meetingsFeature} from '@features/meetings';
import {notificationsFeature} from '@features/notifications';
import {pitchFeature} from '@features/pitch';
import {settingsFeature} from '@features/settings';
import {teamFeature} from '@features/team';
import {widgetsFeature} from '@features/widgets';
import type {FeatureDefinition, StackScreenDefinition, TabDefinition} from '@shared/types/feature';

import {LinkNotFoundScreen} from './LinkNotFoundScreen';
import {TAB_CONFIGS, type TabConfig} from './tabs.config';

export const FEATURES: FeatureDefinition[] = [
  agentFeature,
  analyticsFeature,
  applicationsFeature,
  boardFeature,
  calendarFeature,
  chatsFeature,
  dealsFeature,
  discoverFeature,
  feedFeature,
  founderFeature,
  importsFeature,
  meetingsFeature,
  notificationsFeature,
  pitchFeature,
  settingsFeature,
  teamFeature,
  widgetsFeature,
];

export function listScreens(user: UserProfile): StackScreenDefinition[] {
  const featureScreens = FEATURES.flatMap(({screens = []}) => screens);
  return [
    ...featureScreens.filter(({audience}) => isInAudience(user, audience)),
    {name: 'LinkNotFound', component: LinkNotFoundScreen, audience: 'everyone', path: '*'},
  ];
}

export function listTabs(user: UserProfile): (TabConfig & TabDefinition)[] {
  const definitions = FEATURES.flatMap(({tabs = []}) => tabs);
  return TAB_CONFIGS.filter(({audience}) => isInAudience(user, audience)).flatMap(config =>
    definitions
      .filter(({name}) => name === config.name)
      .map(definition => ({...config, ...definition})),
  );
}
