export const MEGABYTE = 1024 * 1024;

/** The server enforces the same values; checking them here gives an immediate message. */
export const LIMITS = {
  nameLength: 200,
  pageSize: 200,
  textLength: 10_000,
  voiceNoteSec: 5 * 60,
  recordingSec: 2 * 60 * 60,
  fileSizeMb: {image: 5, document: 100, voice_note: 25, recording: 250, spreadsheet: 25},
} as const;
