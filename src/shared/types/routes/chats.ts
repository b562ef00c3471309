export type ChatsRoutes = {
  Chat: {applicationId: string};
};
