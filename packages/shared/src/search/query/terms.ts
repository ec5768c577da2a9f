import type { LanguageCode } from '../../types';
import { contentWords } from '../grammar/unspaced';
import { isFiller } from '../grammar/word-forms';
import { fold } from '../text/fold';
import { namesTyped } from '../text/names';
import { sameNumbers } from '../text/numbers';
import { pairsOf, readPlacedTokens, TIMES, withoutArticle, type Token } from '../text/tokens';

/** A longer query is cut to this many characters. */
export const LONGEST_QUERY = 120;

/** Tokens in a row, with a space between them. When it is `open`, the last may go on. */
export interface Phrase {
  text: string;
  open: boolean;
}

/** One word, run or size of a query. A match has every term, each in one of its ways. */
export interface Term extends Token {
  /** The ways that are what was typed. */
  typed: Phrase[];
  /** Other forms and spellings, and compounds. Each way needs all of its phrases. */
  related: Phrase[][];
  /** The single words among `related` that are forms of this one. */
  forms: string[];
  /** A match may lack it, and then ranks lower. */
  optional: boolean;
}

export interface Query {
  text: string;
  /** Whether the text was longer than the limit. */
  cut: boolean;
  language: LanguageCode;
  terms: Term[];
  /** The name tokens that the whole query would be, best first. */
  names: string[];
}

export const closed = (text: string): Phrase => ({ text, open: false });
export const opened = (text: string): Phrase => ({ text, open: true });
export const runPhrase = (run: string): Phrase => (run.length > 1 ? closed(pairsOf(run).join(' ')) : opened(run));

const DECIMAL_COMMA = ' es pt fr de it nl pl ro cs tr ru uk id vi ';

function termOf(token: Token, typed: Phrase[], related: Phrase[][] = []): Term {
  const { kind, text, start, end } = token;
  return { kind, text, start, end, typed, related, forms: [], optional: false };
}

function wordTerm(token: Token): Term {
  const bare = withoutArticle(token.text);
  // What is left of a short word is too little to be a prefix.
  return termOf(token, [opened(token.text), ...(bare === token.text ? [] : [{ text: bare, open: bare.length > 3 }])]);
}

function runTerm(token: Token, written: string): Term {
  // ドライバー and ドライバ are one word.
  const trimmed = (run: string): Phrase => runPhrase(run.length > 3 ? run.replace(/ー$/, '') : run);
  const words = contentWords(written).map(fold);
  const changed = words.length > 0 && words.join(' ') !== token.text && token.text.includes(words[0]);
  return termOf(token, [trimmed(token.text)], changed ? [words.map(trimmed)] : []);
}

/** A size is matched whole and in order: 2×4, 200 mm, #10, 10-32. `unit` is its unit as it was typed. */
function sizeTerm(parts: Token[], unit: string | undefined, language: LanguageCode): Term {
  const decimalComma = DECIMAL_COMMA.includes(language);
  const spellings = parts.reduce(
    (made, { kind, text }) => {
      const ways = kind === 'number' && made.length < 8 ? sameNumbers(text, decimalComma) : [text];
      return made.flatMap((start) => ways.map((way) => (start ? `${start} ${way}` : way)));
    },
    [''],
  );
  const text = parts.map((part) => part.text).join(' ');
  const related = [
    // 2×4 is also 2″×4″, and 1/2″ is often written without its mark.
    ...['_in', '_mm', '_cm', '_m'].map((sign) => text.replace(/(\d) _x/g, `$1 ${sign} _x`)),
    text.replace(/ _\w+(?= _x)|(?<=\/\d+) _in/g, ''),
    text.replace(/ _in/g, (sign) => (text.includes(TIMES) ? '' : sign)),
    text.replace(/^([a-z]+)(?=\d)/, '$1 '),
    ...['no $1', 'nr $1', '$1 awg', '$1 gauge'].map((way) => text.replace(/^# (\d+)$/, way)),
  ]
    .filter((way) => way !== text)
    .map(closed);
  // "12 a" may be the start of "12 AWG".
  if (unit) related.push(opened(text.replace(/\S+$/, unit)));
  const whole = { kind: parts[0].kind, text, start: parts[0].start, end: parts[parts.length - 1].end };
  return termOf(
    whole,
    spellings.map(closed),
    related.map((phrase) => [phrase]),
  );
}

function continuesSize(before: Token, token: Token, text: string): boolean {
  if (token.kind === 'sign') return token.text !== '#';
  if (token.kind !== 'number') return false;
  return before.text === TIMES || before.text === '#' || /^[-–/.:]$/.test(text.slice(before.end, token.start));
}

function termsOf(tokens: Token[], text: string, language: LanguageCode): Term[] {
  const terms: Term[] = [];
  const main = tokens.filter(({ kind }) => kind !== 'extra');
  for (let index = 0; index < main.length; index += 1) {
    const token = main[index];
    if (token.kind === 'word' || token.kind === 'run') {
      const term = token.kind === 'word' ? wordTerm(token) : runTerm(token, text.slice(token.start, token.end));
      // A unit such as 毫米 is already part of its size.
      if (token.end > (terms[terms.length - 1]?.end ?? 0) || terms[terms.length - 1].kind !== 'number')
        terms.push(term);
      continue;
    }
    const parts = [token];
    while (main[index + 1] && continuesSize(main[index], main[index + 1], text)) parts.push(main[(index += 1)]);
    if (parts[parts.length - 1].text === TIMES) parts.pop();
    const unit = tokens.find(({ kind, end }) => kind === 'extra' && end === parts[parts.length - 1].end);
    terms.push(sizeTerm(parts, unit?.text, language));
  }
  return terms;
}

/** "lock out" finds "lockout", and "PH 2" finds "PH2". */
function joinNeighbours(terms: Term[]): void {
  for (let index = 1; index < terms.length; index += 1) {
    const [first, second] = [terms[index - 1], terms[index]];
    if (first.kind !== 'word' || second.kind === 'run' || second.kind === 'sign') continue;
    const text = first.text + second.text;
    const joined = [{ text, open: second.kind === 'word' && text.length > 5 }];
    first.related.push(joined);
    second.related.push(joined);
  }
}

function markOptional(terms: Term[], text: string, language: LanguageCode): void {
  terms.forEach((term, index) => {
    if (term.kind !== 'word') return;
    // The s of "Ohm's" and the Turkish ending in "M8'i". A short query's last word may be half typed.
    const isEnding = index > 0 && term.text.length <= 3 && /^['’\u200c]$/.test(text[term.start - 1]);
    const isLast = index === terms.length - 1 && index < 3 && text[term.start - 1] !== '\u200c';
    term.optional =
      (isEnding && !terms[index - 1].optional && (language === 'tr' || term.text === 's')) ||
      ((!isLast || /^هاي?$/.test(term.text)) && isFiller(term.text, language));
  });
  if (terms.every(({ optional }) => optional)) for (const term of terms) term.optional = false;
}

export function readQuery(typed: string, language: LanguageCode): Query {
  const text = typed.trimStart().slice(0, LONGEST_QUERY);
  const tokens = readPlacedTokens(text);
  const terms = termsOf(tokens, text, language);
  joinNeighbours(terms);
  markOptional(terms, text, language);
  return { text, cut: typed.trim().length > LONGEST_QUERY, language, terms, names: namesTyped(text, tokens) };
}
