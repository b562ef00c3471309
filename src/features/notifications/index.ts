import type {FeatureDefinition} from '@shared/types/feature';

import {PushBannerHost} from './components/PushBannerHost';
import {NotificationsScreen} from './screens/NotificationsScreen';

export {NotificationBell} from './components/NotificationBell';

export const notificationsFeature: FeatureDefinition = {
  screens: [
    {
      name: 'Notifications',
      component: NotificationsScreen,
      audience: 'everyone',
      path: 'notifications',
    },
  ],
  Overlay: PushBannerHost,
};
