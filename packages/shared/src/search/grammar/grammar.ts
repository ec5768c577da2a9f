/** A rewrite of a stem, in folded letters. */
export type StemChange = readonly [RegExp, string];

/** What a query knows of a language. The index knows none of it. */
export interface GrammarRules {
  /** Each line is a set of endings that one stem can take. `-` is no ending. */
  endings: readonly string[];
  /** How a stem changes between its forms. Each direction is its own rule. */
  changes?: readonly StemChange[];
  /** Ways to take a prefix off a word, and ways to put one on a stem. */
  prefixes?: { off: readonly StemChange[]; on: readonly StemChange[] };
  /** Sets of forms that follow no rule. */
  irregular?: readonly string[];
  /** Small words that a match may lack. */
  fillers?: string;
}

/** Both directions of each `a/b`, at the end of a stem. */
export function finalSwaps(pairs: string): StemChange[] {
  return pairs.split(' ').flatMap((pair): StemChange[] => {
    const [one, other] = pair.split('/');
    return [
      [new RegExp(`${one}$`), other],
      [new RegExp(`${other}$`), one],
    ];
  });
}

/** Both directions of each `a/b`, as a stem's last vowel. An empty side is a vowel that drops out. */
export function vowelSwaps(pairs: string, vowels: string): StemChange[] {
  const consonant = `[^${vowels}]`;
  const rule = (from: string, to: string): StemChange => [
    new RegExp(`(${consonant})${from}(${consonant}${from && to ? '{1,3}' : ''})$`),
    `$1${to}$2`,
  ];
  return pairs.split(' ').flatMap((pair) => {
    const [one, other] = pair.split('/');
    return [rule(one, other), rule(other, one)];
  });
}

/** Every ending made of one piece from each set in turn. */
export function stacked(...sets: string[]): string {
  const pieces = sets.map((set) => set.split(' ').map((piece) => piece.replace('-', '')));
  const endings = pieces.reduce((made, next) => made.flatMap((start) => next.map((piece) => start + piece)));
  return endings.map((ending) => ending || '-').join(' ');
}

export function prefixed(prefixes: string): StemChange[] {
  return prefixes.split(' ').map((prefix) => [/^/, prefix]);
}
