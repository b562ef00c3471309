export type DealsRoutes = {
  DealForm: {applicationId?: string} | undefined;
  InviteFounder: {
    applicationId: string;
    nextRoute?: 'Chat' | 'DocumentRequestForm' | 'ProposeTimes';
  };
  ShareFormLink: undefined;
  FundProfile: undefined;
};
