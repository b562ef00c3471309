export type TeamRoutes = {
  Team: undefined;
  ApiKeys: undefined;
};
