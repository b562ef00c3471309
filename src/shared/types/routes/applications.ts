export type ApplicationsRoutes = {
  Application: {applicationId: string; section?: 'overview' | 'documents' | 'activity'};
  DocumentRequestForm: {applicationId: string; name?: string; note?: string};
};
