export const RECORDING_OPERATIONS = {};
