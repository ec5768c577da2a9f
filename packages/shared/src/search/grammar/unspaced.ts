// Particles and verb endings, in hiragana after a kanji or katakana word, and the commonest Chinese particles.
const VERB_ENDING =
  '[っんいきぎしちにびみりえけげせてねべめれわかがさたなばまら]{0,2}' +
  '(?:ました|ません|ます|ている|ていた|ない|する|した|して|される|された|[うくぐすつぬぶむるただてで])';
const GRAMMAR = new RegExp(
  `(?<=[\\u30a1-\\u30fc\\u3400-\\u9fff])(?:${VERB_ENDING}|から|まで|[をのにはがとへもや]|[いきぎしちびみりけげめ])(?![\\u3041-\\u3096])` +
    '|(?<=..)[的了和与](?=..|$)|^(?:怎么|如何|怎样)(?=..)|^การ(?=...)',
);

/** The words of a run, as written, without the particles and endings between them. */
export function contentWords(run: string): string[] {
  return run.normalize('NFKC').split(GRAMMAR).filter(Boolean);
}

/** Each way of reading a folded run as two words. */
export function twoWordReadings(run: string): [string, string][] {
  const readings: [string, string][] = [];
  const isWord = (piece: string): boolean => piece.length >= (/^[\u3400-\u9fff]+$/.test(piece) ? 2 : 3);
  for (let cut = 2; cut < run.length - 1; cut += 1) {
    const [first, second] = [run.slice(0, cut), run.slice(cut)];
    if (isWord(first) && isWord(second)) readings.push([first, second]);
  }
  return readings;
}
