import type { Translate } from '../i18n';
import type { WorkedShift } from '../types';
import { localDigits } from '../units';
import { DAY_MINUTES, minutesOf } from './clock';
import { daysAfter, firstDayOfWeek } from './days';

type ShiftTimes = Pick<WorkedShift, 'start' | 'end' | 'breakMin'>;

export function endsNextDay({ start, end }: ShiftTimes): boolean {
  return end < start;
}

/** Clock minutes, so daylight saving does not count. 0 or less is no shift. */
export function minutesWorked(shift: ShiftTimes): number {
  return minutesOf(shift.end) - minutesOf(shift.start) + (endsNextDay(shift) ? DAY_MINUTES : 0) - shift.breakMin;
}

/** A shift belongs wholly to the day on which it starts. */
export function minutesInWeek(shifts: readonly (ShiftTimes & { date: string })[], firstDay: string): number {
  const lastDay = daysAfter(firstDay, 6);
  return shifts.reduce(
    (sum, shift) => (shift.date >= firstDay && shift.date <= lastDay ? sum + Math.max(0, minutesWorked(shift)) : sum),
    0,
  );
}

export interface WorkWeek {
  firstDay: string;
  minutes: number;
  shifts: WorkedShift[];
}

/** The weeks that have shifts, newest first, and their shifts likewise. */
export function groupIntoWeeks(shifts: readonly WorkedShift[], firstWeekday: number): WorkWeek[] {
  const weeks: WorkWeek[] = [];
  const newestFirst = [...shifts].sort((a, b) => ((a.date === b.date ? a.start < b.start : a.date < b.date) ? 1 : -1));
  for (const shift of newestFirst) {
    let week = weeks.at(-1);
    if (!week || shift.date < week.firstDay) {
      weeks.push((week = { firstDay: firstDayOfWeek(shift.date, firstWeekday), minutes: 0, shifts: [] }));
    }
    week.shifts.push(shift);
  }
  return weeks.map((week) => ({ ...week, minutes: minutesInWeek(week.shifts, week.firstDay) }));
}

/** 7 h 30 min. */
export function showDuration(minutes: number, locale: string, t: Translate): string {
  return t('timesheet.duration', {
    hours: localDigits(String(Math.floor(minutes / 60)), locale),
    minutes: localDigits(String(minutes % 60), locale),
  });
}
