export type FeedRoutes = {
  PitchPlayer: {applicationId: string};
};
