import { foldedKey, nameToken } from '../text/names';
import type { Phrase, Query, Term } from './terms';

/** An FTS5 expression. What an earlier tier finds ranks above what a later one does. */
export interface Tier {
  /** The same for the same kind of match in any query. */
  rank: number;
  expression: string;
  /** Whether the query is a whole name of what it finds. */
  exact: boolean;
  /** Whether it reaches into bodies, where BM25 orders better than the title's length does. */
  inBody: boolean;
}

/** The tokens of the labels that a term matches, in the given ways. */
export type LabelFinder = (ways: Phrase[][]) => string[];

// Every token is quoted, and none can hold a quote, so nothing typed is ever read as FTS5 syntax.
const quoted = (text: string): string => `"${text}"`;
const phraseOf = ({ text, open }: Phrase): string => (open ? `"${text}"*` : `"${text}"`);
const anyOf = (expressions: string[]): string =>
  expressions.length === 1 ? expressions[0] : `(${expressions.join(' OR ')})`;

export const expressionOf = (way: Phrase[]): string =>
  way.length === 1 ? phraseOf(way[0]) : `(${way.map(phraseOf).join(' AND ')})`;

function allOf(terms: Term[], waysOf: (term: Term) => Phrase[][], labelsFor: LabelFinder): string {
  const each = terms.map((term) => {
    const ways = waysOf(term);
    return anyOf([...new Set(ways.map(expressionOf)), ...labelsFor(ways).map(quoted)]);
  });
  return `(${each.join(' AND ')})`;
}

const wholeWays = ({ kind, typed }: Term): Phrase[][] =>
  typed.map(({ text, open }) => [{ text, open: open && kind === 'run' }]);
const typedWays = ({ typed }: Term): Phrase[][] => typed.map((phrase) => [phrase]);
export const everyWay = (term: Term): Phrase[][] => [...typedWays(term), ...term.related];

/** The names that the query would be with one of its words in another form. */
function namesInOtherForms(terms: Term[]): string[] {
  if (terms.length > 3) return [];
  const keys = terms.flatMap((term) =>
    term.forms.slice(0, 8).map((text) => foldedKey(terms.map((other) => (other === term ? { ...term, text } : other)))),
  );
  return keys.filter((key) => !key.includes(' '));
}

/** The last tier finds everything that any other does. */
export function tiersOf({ terms, names }: Query, labelsFor: LabelFinder): Tier[] {
  const whole = allOf(terms, wholeWays, labelsFor);
  const typed = allOf(terms, typedWays, labelsFor);
  const needed = terms.filter(({ optional }) => !optional);
  const wide = allOf(needed, everyWay, labelsFor);
  const otherForms = namesInOtherForms(terms);
  const named = (rank: 'title' | 'alias'): string => otherForms.map((key) => quoted(nameToken(rank, key))).join(' OR ');
  const exact = names.map((name) => name && quoted(name));
  const inNames = [
    ...exact,
    `title:${whole}`,
    named('title'),
    named('alias'),
    `title:${typed}`,
    `{title names}:${whole}`,
    `{title names}:${typed}`,
    `title:${wide}`,
    `{title names}:${wide}`,
  ];
  const everything = [wide, ...exact.filter(Boolean)].join(' OR ');
  const expressions = [...inNames, whole, typed, wide];
  const tiers = expressions
    .map((expression, rank) => ({ rank, expression, exact: rank < exact.length, inBody: rank >= inNames.length }))
    .filter(({ expression, rank }) => expression && expressions.indexOf(expression) === rank);
  tiers[tiers.length - 1].expression = everything;
  return tiers;
}
