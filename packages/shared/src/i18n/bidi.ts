/** Keeps a size such as 1/2″ or M8×1.25 in its own order inside right-to-left text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
