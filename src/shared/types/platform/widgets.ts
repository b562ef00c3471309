export interface WidgetApplication {
  id: string;
  name: string;
  sector: string;
  score: number;
  scoreTone: 'success' | 'primary' | 'warning';
  initials: string;
  /** `#RRGGBB`. */
  monogramColor: string;
}

export interface WidgetMeeting {
  id: string;
  title: string;
  startMs: number;
  endMs: number;
}

export interface NewApplicationsSection {
  newCount: number;
  topApplications: WidgetApplication[];
}

export interface TodaySection {
  /** In time order, and complete up to `meetingsUntilMs`. A widget selects the current day's. */
  meetings: WidgetMeeting[];
  meetingsUntilMs: number;
  /** Undecided applications that arrived on the day that ends at `arrivalDayEndMs`. */
  arrivalCount: number;
  arrivalDayEndMs: number;
  unreadCount: number;
  documentCount: number;
}

/** Decoded by WidgetSnapshot.swift and WidgetSnapshot.kt. A section is null until it has loaded. */
export interface WidgetSnapshot {
  version: 1;
  isFounder: boolean;
  newApplications: NewApplicationsSection | null;
  today: TodaySection | null;
}

export interface WidgetServices {
  widgets: {
    writeSnapshot(snapshot: WidgetSnapshot): void;
    /** Without a snapshot the widgets show their signed-out state. */
    clearSnapshot(): void;
  };
}
