export type FeedRoutes = {
  PitchPlayer: {applicationId: string};
  NewsPostForm: undefined;
};
