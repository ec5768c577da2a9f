import type { SensorProblem } from '@jobsite/shared/types';

/** What a failed `getUserMedia` means. */
export function mediaProblem(error: unknown): SensorProblem {
  const name = error instanceof Error ? error.name : '';
  if (name === 'NotAllowedError') return 'denied';
  return name === 'NotReadableError' || name === 'AbortError' ? 'silent' : 'unsupported';
}

export function closeMedia(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
