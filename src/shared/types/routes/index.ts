import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AgentRoutes} from './agent';
import type {AnalyticsRoutes} from './analytics';
import type {ApplicationsRoutes} from './applications';
import type {AuthRoutes} from './auth';
import type {BoardRoutes} from './board';
import type {CalendarRoutes} from './calendar';
import type {ChatsRoutes} from './chats';
import type {DealsRoutes} from './deals';
import type {FeedRoutes} from './feed';
import type {FounderRoutes} from './founder';
import type {ImportsRoutes} from './imports';
import type {MeetingsRoutes} from './meetings';
import type {NotificationsRoutes} from './notifications';
import type {PitchRoutes} from './pitch';
import type {SettingsRoutes} from './settings';
import type {TeamRoutes} from './team';

export type TabRoutes = {
  Discover: {mode?: 'feed' | 'cards'} | undefined;
  Board: undefined;
  Chats: undefined;
  Agent: undefined;
  More: undefined;
  Applications: undefined;
  Pitch: undefined;
  FounderSettings: undefined;
};

type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LinkNotFound: undefined;
};

export type StackRoutes = RootRoutes &
  AgentRoutes &
  AnalyticsRoutes &
  ApplicationsRoutes &
  AuthRoutes &
  BoardRoutes &
  CalendarRoutes &
  ChatsRoutes &
  DealsRoutes &
  FeedRoutes &
  FounderRoutes &
  ImportsRoutes &
  MeetingsRoutes &
  NotificationsRoutes &
  PitchRoutes &
  SettingsRoutes &
  TeamRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
