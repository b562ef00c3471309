export type ChatsRoutes = {
  /** `matchSequence` opens the thread at a message that a search found. */
  Chat: {applicationId: string; matchSequence?: number};
  NewChat: undefined;
};
