import type { Phrase } from './query/terms';
import type { Token } from './text/tokens';

export interface Span {
  start: number;
  end: number;
}

/** Where a phrase lies among a text's index tokens, as FTS5 would find it. */
function spansOf({ text, open }: Phrase, tokens: readonly Token[]): Span[] {
  const wanted = text.split(' ');
  const last = wanted.length - 1;
  const spans: Span[] = [];
  for (let index = 0; index + last < tokens.length; index += 1) {
    const end = tokens[index + last];
    if (open ? !end.text.startsWith(wanted[last]) : end.text !== wanted[last]) continue;
    if (!wanted.every((word, offset) => offset === last || tokens[index + offset].text === word)) continue;
    // One character of a run is found as the start of a pair.
    const half = open && end.kind === 'run' && end.text.length > wanted[last].length;
    spans.push({ start: tokens[index].start, end: half ? end.start + 1 : end.end });
  }
  return spans;
}

/** Where any of a term's ways lies. A way counts only if all of its phrases are there. */
export function spansOfWays(ways: readonly Phrase[][], tokens: readonly Token[]): Span[] {
  return ways.flatMap((way) => {
    const found = way.map((phrase) => spansOf(phrase, tokens));
    return found.every((spans) => spans.length > 0) ? found.flat() : [];
  });
}
