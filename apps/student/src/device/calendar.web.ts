import { REMINDER_MINUTES, type CalendarEvent } from './calendar-event';

/** Downloads an .ics file, which every calendar opens. */
export async function addToCalendar({ id, title, notes, url, startDate, endDate }: CalendarEvent) {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar();
  calendar
    .createEvent({ id, url, summary: title, description: notes, start: startDate, end: endDate })
    .createAlarm({ trigger: REMINDER_MINUTES * 60 });

  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
  link.download = `${title}.ics`;
  link.click();
}
