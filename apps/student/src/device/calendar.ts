// The newer interface opens the same form only after asking to read the whole calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { REMINDER_MINUTES, type CalendarEvent } from './calendar-event';

/** Opens the phone's own form for a new event, filled in. */
export async function addToCalendar({ title, notes, url, startDate, endDate }: CalendarEvent) {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission) await requestCalendarPermissionsAsync();
  const alarms = [{ relativeOffset: -REMINDER_MINUTES }];
  await createEventInCalendarAsync({ title, notes, url, startDate, endDate, alarms });
}
