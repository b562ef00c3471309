export const MEETING_OPERATIONS = {};
