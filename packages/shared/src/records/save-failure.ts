export type SaveFailureCause = 'full' | 'tooLarge' | 'other';

/** A write that changed nothing. */
export class SaveFailure extends Error {
  constructor(readonly reason: SaveFailureCause) {
    super(`Nothing was saved: ${reason}`);
  }
}

// How SQLite, POSIX, Foundation and IndexedDB each say that the disk is full.
const DISK_FULL =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|not enough space|enough (free )?space|out of space|quota/i;

export function causeOfFailure(error: unknown): SaveFailureCause {
  if (error instanceof SaveFailure) return error.reason;
  // Chromium's quota error has no message, and AsyncStorage passes on nothing but the message.
  const { type, message } = Object(error) as { type?: string; message?: string };
  return DISK_FULL.test(String(error)) || (type === 'WebStorageError' && message === '') ? 'full' : 'other';
}
