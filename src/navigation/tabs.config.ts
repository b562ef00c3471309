import type {IconName} from '@shared/components';
import type {Audience} from '@shared/types/feature';
import type {TabRoutes} from '@shared/types/routes';

export interface TabConfig {
  name: keyof TabRoutes;
  audience: Audience;
  icon: IconName;
  path: string;
  /** The tab has its own stack for the screens that are marked `keepsTabBar`. */
  hasStack?: boolean;
}

export const TAB_CONFIGS: TabConfig[] = [
  {name: 'Discover', audience: 'member', icon: 'compass', path: 'discover'},
  {name: 'Board', audience: 'member', icon: 'square-kanban', path: 'board'},
  {name: 'Applications', audience: 'founder', icon: 'files', path: 'applications', hasStack: true},
  {name: 'Pitch', audience: 'founder', icon: 'clapperboard', path: 'pitch'},
  {name: 'Chats', audience: 'everyone', icon: 'message-circle', path: 'chats'},
  {name: 'Agent', audience: 'member', icon: 'sparkles', path: 'assistant'},
  {name: 'More', audience: 'member', icon: 'layout-grid', path: 'more', hasStack: true},
  {name: 'FounderSettings', audience: 'founder', icon: 'settings', path: 'settings'},
];
