import type { PracticeSession } from '@jobsite/shared/practice';

/** Only the browser build walks by keyboard. */
export function useWalkKeys(_session: PracticeSession): void {}
