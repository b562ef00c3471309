export type MeetingsRoutes = {
  Meetings: undefined;
  Recorder: {meetingId?: string; applicationId?: string; title?: string} | undefined;
  Recording: {recordingId: string};
};
