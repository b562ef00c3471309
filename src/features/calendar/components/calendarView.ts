export interface CalendarViewProps {
  /** Null shows the whole fund. */
  attendeeId: string | null;
  selectedDay: Date;
  onSelectDay: (day: Date) => void;
}
