export type CalendarRoutes = {
  Calendar: undefined;
  Meeting: {meetingId: string};
  /** Without `startAt`, a new meeting takes the first free time, on `day` (yyyy-MM-dd) if given. */
  MeetingForm:
    {meetingId?: string; applicationId?: string; startAt?: string; day?: string} | undefined;
  ProposeTimes: {applicationId: string};
  CalendarSettings: undefined;
};
