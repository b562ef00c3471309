import type {FeatureDefinition} from '@shared/types/feature';

import {ChatsTabBadge} from './components/ChatsTabBadge';
import {NewChatScreen} from './screens/NewChatScreen';
import {ThreadListScreen} from './screens/ThreadListScreen';
import {ThreadScreen} from './screens/ThreadScreen';

export {useUnreadMessageCount} from './hooks/useUnreadMessageCount';

export const chatsFeature: FeatureDefinition = {
  tabs: [{name: 'Chats', component: ThreadListScreen, Badge: ChatsTabBadge}],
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
