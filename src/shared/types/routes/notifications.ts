export type NotificationsRoutes = {
  Notifications: undefined;
};
