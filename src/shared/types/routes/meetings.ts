export type MeetingsRoutes = {
  Meetings: undefined;
  Recorder: {meetingId?: string; applicationId?: string} | undefined;
  Recording: {recordingId: string};
};
