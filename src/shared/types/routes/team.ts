export type TeamRoutes = {
  Team: undefined;
  InviteMember: undefined;
  Member: {memberId: string};
  ApiKeys: undefined;
};
