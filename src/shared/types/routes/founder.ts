export type FounderRoutes = {
  FounderApplication: {applicationId: string};
  FounderApplicationForm: {applicationId: string; field?: string};
  ApplyToFund: {sourceApplicationId: string} | undefined;
  NewApplicationForm: {
    sourceApplicationId: string;
    fundLink: string;
    fundName: string;
    documentIds: string[];
  };
  CoFounders: undefined;
  InviteCoFounder: {startupId: string; startupName: string};
};
