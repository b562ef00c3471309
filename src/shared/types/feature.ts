import type {ComponentType} from 'react';

import type {ScreenProps, StackRoutes, TabRoutes} from './routes';

/** Who can open a screen. `leadership` is directors and administrators. */
export type Audience = 'everyone' | 'member' | 'founder' | 'director' | 'admin' | 'leadership';

export type StackScreenDefinition = {
  [Name in keyof StackRoutes]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    audience: Audience;
    /** The deep link after `dealwave://`, such as `applications/:applicationId`. */
    path?: string;
    /** A form or recorder, which slides in from the bottom. */
    isModal?: boolean;
    /** Opened from More, or from a founder's Applications, it leaves the tab bar visible. */
    keepsTabBar?: boolean;
  };
}[keyof StackRoutes];

export interface TabDefinition {
  name: keyof TabRoutes;
  component: ComponentType;
  /** A hook for the unread count that is drawn over the tab's icon. */
  useUnreadCount?: () => number;
}

/** What a feature contributes to the signed-in app; exported from its `index.ts`. */
export interface FeatureDefinition {
  screens?: StackScreenDefinition[];
  tabs?: TabDefinition[];
  /** Mounted once above the navigator, for global sheets and background effects. */
  Overlay?: ComponentType;
  /** Shown under the header of every screen. */
  Notice?: ComponentType;
}
