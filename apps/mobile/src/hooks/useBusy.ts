import { useRef, useState } from 'react';

/** Runs one piece of work at a time, so that a double tap cannot save twice. */
export function useBusy(): [busy: boolean, run: (work: () => unknown) => Promise<void>] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const run = async (work: () => unknown): Promise<void> => {
    if (running.current) return;
    running.current = true;
    try {
      const result = work();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [busy, run];
}
