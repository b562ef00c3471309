import type {FeatureDefinition} from '@shared/types/feature';

import {useUnreadMessageCount} from './hooks/useUnreadMessageCount';
import {NewChatScreen} from './screens/NewChatScreen';
import {ThreadListScreen} from './screens/ThreadListScreen';
import {ThreadScreen} from './screens/ThreadScreen';

export {useUnreadMessageCount};

export const chatsFeature: FeatureDefinition = {
  tabs: [{name: 'Chats', component: ThreadListScreen, useUnreadCount: useUnreadMessageCount}],
  screens: [
    {name: 'Chat', component: ThreadScreen, audience: 'everyone', path: 'chats/:applicationId'},
    {
      name: 'NewChat',
      component: NewChatScreen,
      audience: 'everyone',
      path: 'new-chat',
      isModal: true,
    },
  ],
};
