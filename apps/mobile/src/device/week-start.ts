import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** The day on which the phone's weeks start, from 0 for Sunday. Browsers do not say. */
export function phoneWeekStart(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}
