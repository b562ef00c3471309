/** How often countdowns and the now line are updated. */
export const CLOCK_INTERVAL_MS = 30_000;

export const DEFAULT_DURATION_MIN = 30;
export const DURATION_OPTIONS_MIN = [15, 30, 45, 60];
export const DEFAULT_REMINDER_MIN = 10;
export const REMINDER_OPTIONS_MIN = [5, 10, 30, 60, 24 * 60];
export const MAX_PROPOSED_SLOT_COUNT = 5;

export const TIMELINE = {
  pointsPerMinute: 1.5,
  topPadding: 16,
  gutterWidth: 46,
  slotMin: 30,
  dragStepMin: 15,
  /** A shorter meeting is drawn this long, so that its title fits. */
  minBlockMin: 30,
} as const;
