export type CalendarRoutes = {
  Calendar: undefined;
  Meeting: {meetingId: string};
  MeetingForm: {meetingId?: string; applicationId?: string; startAt?: string} | undefined;
  ProposeTimes: {applicationId: string};
  CalendarSettings: undefined;
};
