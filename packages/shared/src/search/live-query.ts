import type { Unsubscribe } from '../ports';
import type { IndexKeeper } from './index-keeper';

/** While the index is being rebuilt, results are fetched again no more often than this, in milliseconds. */
const REBUILD_REFRESH = 300;

export type LiveAnswer<Result> = { result: Result } | { failed: true };

/** Answers the latest question, and again whenever the index changes. An answer to an earlier one is never given. */
export class LiveQuery<Result> {
  private question: (() => Promise<Result>) | undefined;
  private running = false;
  private outdated = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly index: Pick<IndexKeeper, 'subscribe' | 'behind'>,
    private readonly onAnswer: (answer: LiveAnswer<Result>) => void,
  ) {}

  /** Follows a question until the result is called. Questions asked faster than they are answered are skipped. */
  follow(question: () => Promise<Result>): Unsubscribe {
    this.question = question;
    void this.run();
    const stop = this.index.subscribe(() => {
      if (!this.index.behind) return void this.run();
      this.timer ??= setTimeout(() => void this.run(), REBUILD_REFRESH);
    });
    return () => {
      stop();
      if (this.question === question) this.question = undefined;
    };
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.outdated = true;
    if (this.running) return;
    this.running = true;
    while (this.outdated && this.question) {
      const { question } = this;
      this.outdated = false;
      const answer = await question().then(
        (result): LiveAnswer<Result> => ({ result }),
        (): LiveAnswer<Result> => ({ failed: true }),
      );
      if (question === this.question) this.onAnswer(answer);
    }
    this.running = false;
  }
}
