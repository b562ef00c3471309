import type {FeatureDefinition} from '@shared/types/feature';

import {AiConsentSheet} from './components/AiConsentSheet';
import {AgentConversationScreen} from './screens/AgentConversationScreen';
import {AgentHistoryScreen} from './screens/AgentHistoryScreen';
import {AgentScreen} from './screens/AgentScreen';

export {AiConsentRow} from './components/AiConsentRow';
export {AiSummaryButton} from './components/AiSummaryButton';

export const agentFeature: FeatureDefinition = {
  tabs: [{name: 'Agent', component: AgentScreen}],
  screens: [
    {
      name: 'AgentHistory',
      component: AgentHistoryScreen,
      audience: 'member',
      path: 'assistant/history',
    },
    {
      name: 'AgentConversation',
      component: AgentConversationScreen,
      audience: 'member',
      path: 'assistant/history/:conversationId',
    },
  ],
  Overlay: AiConsentSheet,
};
