export type BoardRoutes = {
  Search: undefined;
  Passed: undefined;
  PassNote: {applicationId: string};
};
