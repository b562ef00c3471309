export type AgentRoutes = {
  AgentHistory: undefined;
  AgentConversation: {conversationId: string};
};
