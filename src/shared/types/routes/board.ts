export type BoardRoutes = {
  Search: undefined;
  Passed: undefined;
};
