export type FounderRoutes = {
  FounderApplication: {applicationId: string};
  CoFounders: undefined;
};
