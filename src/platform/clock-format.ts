import { getCalendars } from 'expo-localization';

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}
