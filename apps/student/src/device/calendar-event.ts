export interface CalendarEvent {
  id: string;
  title: string;
  notes: string;
  url: string;
  startDate: Date;
  endDate: Date;
}

export const REMINDER_MINUTES = 10;
