export type DealsRoutes = {
  /** Edits the deal `applicationId`; without it, adds one that starts with `name`. */
  DealForm: {applicationId?: string; name?: string} | undefined;
  InviteFounder: {
    applicationId: string;
    nextRoute?: 'Chat' | 'DocumentRequestForm' | 'ProposeTimes';
  };
  ShareFormLink: undefined;
  FundProfile: undefined;
};
