export type ImportsRoutes = {
  ImportExport: undefined;
  Import: {importId: string};
};
