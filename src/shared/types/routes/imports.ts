export type ImportsRoutes = {
  ImportExport: undefined;
};
