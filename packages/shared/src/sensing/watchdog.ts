export const SILENCE_LIMIT_MS = 2000;

export interface Watchdog {
  /** Starts the wait afresh. */
  feed(milliseconds?: number): void;
  stop(): void;
}

/** Notices hardware that has gone quiet, so that its last reading does not stay on screen as if it were live. */
export function createWatchdog(onSilence: () => void): Watchdog {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    feed(milliseconds = SILENCE_LIMIT_MS) {
      clearTimeout(timer);
      timer = setTimeout(onSilence, milliseconds);
    },
    stop: () => clearTimeout(timer),
  };
}
