import { LiveQuery, type LiveAnswer, type SearchEngine } from '@jobsite/shared/search';
import { useEffect, useState } from 'react';
import { appSearch } from '../stores/search-store';

/**
 * The latest answer to `question`, which must be memoised, kept up to date with the index. The answer to the question
 * before stays until this one's comes, so that a list does not flash between keystrokes.
 */
export function useLiveSearch<Result>(
  question: ((engine: SearchEngine) => Promise<Result>) | null,
): LiveAnswer<Result> | undefined {
  const [answer, setAnswer] = useState<LiveAnswer<Result>>();
  const [live] = useState(() => new LiveQuery<Result>(appSearch().index, setAnswer));
  if (!question && answer) setAnswer(undefined);

  useEffect(() => (question ? live.follow(() => question(appSearch())) : undefined), [live, question]);

  return question ? answer : undefined;
}
