export type AgentRoutes = {
  AgentHistory: undefined;
};
