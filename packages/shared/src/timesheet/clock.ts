import { localDigits, plainText } from '../units';

export const DAY_MINUTES = 24 * 60;

// prettier-ignore
const HALVES = {
  am: /a\.? ?m?\.?$|上午|午前|ص/,
  pm: /p\.? ?m?\.?$|下午|午後|م/,
};
const CLOCK = /^(\d{1,2}?)(?: ?[:.,٫h时時点 ] ?)?(\d\d)?(?: ?(?:h|uhr|分))?$/;

export function minutesOf(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

function clockAt(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** `HH:MM` from 7, 730, 7:30, 7.30, 19h30 or 7:30 pm, in any digits. Without am or pm, the clock has 24 hours. */
export function readClock(typed: string): string | undefined {
  const text = plainText(typed);
  const half = (['am', 'pm'] as const).find((each) => HALVES[each].test(text));
  const match = CLOCK.exec((half ? text.replace(HALVES[half], '') : text).trim());
  if (!match) return undefined;
  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  if (minute > 59 || hour * 60 + minute > DAY_MINUTES || (half && (hour < 1 || hour > 12))) return undefined;
  return clockAt((half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour) * 60 + minute);
}

/** Text for a field. */
export function writeClock(clock: string, locale: string): string {
  return localDigits(clock, locale);
}

/** The same place on the dial, before and after noon. */
export function bothHalves(clock: string): [string, string] {
  const morning = minutesOf(clock) % (DAY_MINUTES / 2);
  return [clockAt(morning), clockAt(morning + DAY_MINUTES / 2)];
}

const formatters = new Map<string, Intl.DateTimeFormat>();

/** 10:00 PM or 22:00, as the locale has it. */
export function showClock(clock: string, locale: string): string {
  let formatter = formatters.get(locale);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
    formatters.set(locale, formatter);
  }
  return formatter.format(minutesOf(clock) * 60_000);
}

export function usesTwelveHours(locale: string): boolean {
  return !plainText(showClock('23:00', locale)).includes('23');
}
