export type AnalyticsRoutes = {
  Analytics: undefined;
};
