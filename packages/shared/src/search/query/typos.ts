import { twoWordReadings } from '../grammar/unspaced';
import { isFormOf, likelyGrammars, possibleGrammars, stemsOf } from '../grammar/word-forms';
import type { Vocabulary } from '../store/vocabulary';
import { runPhrase, type Query, type Term } from './terms';
import { addForms, isWord } from './widen';

const SHORTEST_CORRECTED = 4;
/** From this length, a word with a typo may also be only half typed. */
const SHORTEST_UNFINISHED = 5;
/** A shorter word with another first letter is another word: joist and hoist, Mutter and Futter. */
const SHORTEST_WITH_WRONG_START = 7;
const LONGEST_CORRECTED_RUN = 24;

/** Patterns, with ? for any one letter, for a letter too many, too few, wrong or swapped. */
function oneEditFrom(word: string): { inside: string[]; atEnd: string[] } {
  const inside = [word[1] + word[0] + word.slice(2)];
  if (word[0] === word[1] || word.length >= SHORTEST_WITH_WRONG_START) inside.push(word.slice(1));
  for (let at = 1; at < word.length - 1; at += 1) {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    inside.push(before + after, `${before}?${after}`, `${before}?${word[at]}${after}`);
    inside.push(before + after[0] + word[at] + after.slice(1));
  }
  const most = word.slice(0, -1);
  return { inside: [...inside, `${most}?${word.slice(-1)}`], atEnd: [most, `${most}?`] };
}

async function correctWord(term: Term, { language }: Query, vocabulary: Vocabulary): Promise<void> {
  const word = term.text;
  const { inside, atEnd } = oneEditFrom(word);
  const tail = word.slice(1);
  const likely = likelyGrammars(word, language);
  // A person's records may be in any language, so the endings of all the others are tried too.
  const others = possibleGrammars(word).filter((name) => !likely.includes(name));
  const stems = stemsOf(word, others, Math.max(4, word.length - 3));
  const { words, compounds, alike } = await vocabulary.find({
    stems: [stems],
    patterns: [...inside.map((edit) => (word.length < SHORTEST_UNFINISHED ? edit : `${edit}*`)), ...atEnd],
    parts: word.length < SHORTEST_WITH_WRONG_START ? [] : [tail],
  });
  const whole = new RegExp(`^(?:${[...inside, ...atEnd].join('|').replace(/\?/g, '.')})$`);
  const finished = [
    ...alike.filter((found) => whole.test(found)),
    ...compounds.filter((found) => found.slice(1) === tail || found.slice(1) === word),
  ];
  addForms(term, [...finished, ...words.filter((found) => isFormOf(stems, found))]);
  // With a whole word in reach, only its own longer forms are of interest.
  const longer = alike.filter((found) => finished.length === 0 || finished.some((start) => found.startsWith(start)));
  term.related.push(
    ...longer
      .filter((found) => !term.forms.includes(found))
      .slice(0, 32)
      .map((text) => [{ text, open: false }]),
  );
}

/** Thai and kana spell by sound, so they have typos as alphabets do. One other kanji or hanzi is another word. */
async function correctRun(term: Term, vocabulary: Vocabulary): Promise<void> {
  const run = term.text;
  term.related.push(...twoWordReadings(run).map((words) => words.map(runPhrase)));
  if (run.length < SHORTEST_UNFINISHED || /^[\u3400-\u9fff]+$/.test(run)) return;
  const { inside } = oneEditFrom(run);
  const edits = [...inside, run.slice(0, -1)];
  const { alike } = await vocabulary.find({ patterns: [...new Set(run)].map((letter) => `${letter}?`) });
  const pairs = new Set(alike);
  const spellings = edits.flatMap((edit) => {
    const at = edit.indexOf('?');
    return at < 0 ? [edit] : alike.filter((pair) => pair[0] === edit[at - 1]).map((pair) => edit.replace('?', pair[1]));
  });
  const possible = [...new Set(spellings)].filter((spelling) =>
    runPhrase(spelling)
      .text.split(' ')
      .every((pair) => pairs.has(pair)),
  );
  term.forms.push(...possible.slice(0, 64));
  term.related.push(...term.forms.map((spelling) => [runPhrase(spelling)]));
}

/** Widens a query that found nothing, by one typo in each word. Sizes are never corrected. Tells whether it grew. */
export async function allowTypos(query: Query, vocabulary: Vocabulary): Promise<boolean> {
  const ways = (): number => query.terms.reduce((count, { related }) => count + related.length, 0);
  const before = ways();
  for (const term of query.terms) {
    if (term.text.length < SHORTEST_CORRECTED) continue;
    if (isWord(term)) await correctWord(term, query, vocabulary);
    else if (term.kind === 'run' && term.text.length <= LONGEST_CORRECTED_RUN) await correctRun(term, vocabulary);
  }
  return ways() > before;
}
