import { figuresOf } from './figures';
import { createMeasurer } from './measurer';
import type { Measurer } from './measurer.types';
import { createReplaySession, type ReplaySession } from './replay-session';
import type { TraceLine } from './trace';

export interface TakeResult {
  id: string;
  /** The total, in metres; null without two accepted points. */
  length: number | null;
  plusMinus: number | null;
}

export interface TracePlayer {
  play(line: TraceLine): void;
  /** Reports the take that is still open. */
  finish(): void;
}

/** Runs a trace through the same engine that the app runs, a fresh one for each take. */
export function createTracePlayer(report: (result: TakeResult) => void): TracePlayer {
  let take: { id: string; session: ReplaySession; measurer: Measurer } | null = null;

  function finish(): void {
    if (!take) return;
    const { outline } = take.measurer.state();
    const total = outline.points.length > 1 ? figuresOf(outline).total : null;
    report({ id: take.id, length: total?.value ?? null, plusMinus: total?.plusMinus ?? null });
    take = null;
  }

  return {
    finish,
    play(line) {
      if (line.type === 'take') {
        finish();
        const session = createReplaySession();
        take = { id: line.id, session, measurer: createMeasurer(session, line.handHeld) };
        return session.start();
      }
      if (!take) throw new Error('A trace starts with a "take" line.');
      if (line.type === 'frame') return take.session.play(line);
      if (!('t' in line)) return take.measurer.run(line);
      take.session.setClock(line.t);
      if (line.type === 'down') take.measurer.pressIn();
      else take.measurer.place();
    },
  };
}
