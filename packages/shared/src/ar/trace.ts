import type { ArFrame, ArPlane, ArPose } from '../ports';
import { HISTORY_MS } from './aim/history';
import { composePoses, NO_TURN, ORIGIN } from './geometry';
import type { MeasureCommand } from './measurer.types';

export interface TraceFrame extends Pick<ArFrame, 't' | 'tracking' | 'reason' | 'camera' | 'hits' | 'planes'> {
  type: 'frame';
  /** The tracker's first coordinate system in this frame's. Holds until the next frame that has it, like `planes`. */
  world?: ArPose;
}

/** One line of a trace. docs/measuring.md describes the format. */
export type TraceLine =
  | { type: 'take'; id: string; handHeld?: boolean }
  | TraceFrame
  | { type: 'down' | 'release'; t: number }
  | MeasureCommand;

export interface TraceRecorder {
  frame(frame: ArFrame, shift: ArPose | null): void;
  tap(downAt: number, releaseAt: number): void;
  command(command: MeasureCommand): void;
  /** Starts the next measurement. `settings` bring a fresh engine to where this one is. */
  take(settings: MeasureCommand[]): void;
  text(): string;
  hasTaps(): boolean;
}

/** About 40 taps at 30 frames a second. Older ones are dropped. */
const MOST_LINES = 2500;

interface Take {
  head: TraceLine[];
  /** Each is one command, or one tap with the frames that led up to it. */
  steps: TraceLine[][];
}

const toMicrons = (_: string, value: unknown): unknown =>
  typeof value === 'number' ? Math.round(value * 1e6) / 1e6 : value;

/** Keeps only what a replay needs, the frames before each tap, so that a long session takes no more memory. */
export function createTraceRecorder(handHeld: boolean): TraceRecorder {
  const takes: Take[] = [];
  const recent: TraceFrame[] = [];
  /** Frames up to this time are in the present take already. */
  let keptUntil = -Infinity;
  let planes: readonly ArPlane[] = [];
  let world: ArPose = { p: ORIGIN, q: NO_TURN };
  let count = 0;
  let serial = 0;

  function keep(step: TraceLine[]): void {
    takes[takes.length - 1].steps.push(step);
    count += step.length;
    while (count > MOST_LINES) {
      const [oldest] = takes;
      if (takes.length === 1) count -= oldest.steps.shift()?.length ?? 0;
      else count -= takes.shift()?.steps.flat().length ?? 0;
    }
  }

  return {
    frame({ t, tracking, reason, camera, hits, planes: changed }, shift) {
      if (changed) planes = changed;
      if (shift) world = composePoses(shift, world);
      while (recent.length > 0 && t - recent[0].t > HISTORY_MS) recent.shift();
      recent.push({ type: 'frame', t, tracking, reason, camera, hits, world });
    },
    tap(downAt, releaseAt) {
      const fresh = recent.filter(({ t }) => t > keptUntil);
      const frames = fresh.map((frame, index) => ({
        ...frame,
        // A room of many planes gives a hit on each, and those can be worked out again from the planes.
        hits: frame.hits.filter(({ kind }, nearness) => kind !== 'planeExtended' || nearness < 3),
        world: frame.world === fresh[index - 1]?.world ? undefined : frame.world,
        // Planes can be large, and only the last ones decide where the point goes.
        planes: index === 0 || index === fresh.length - 1 ? planes : undefined,
      }));
      keptUntil = fresh[fresh.length - 1]?.t ?? keptUntil;
      keep([
        ...frames.filter(({ t }) => t <= downAt),
        { type: 'down', t: downAt },
        ...frames.filter(({ t }) => t > downAt),
        { type: 'release', t: releaseAt },
      ]);
    },
    command: (command) => keep([command]),
    take(settings) {
      keptUntil = -Infinity;
      if (takes[takes.length - 1]?.steps.length === 0) takes.pop();
      takes.push({ head: [{ type: 'take', id: `take-${++serial}`, handHeld }, ...settings], steps: [] });
    },
    hasTaps: () => takes.some(({ steps }) => steps.some((step) => step.length > 1)),
    text: () =>
      takes
        .flatMap(({ head, steps }) => (steps.length > 0 ? [...head, ...steps.flat()] : []))
        .map((line) => `${JSON.stringify(line, toMicrons)}\n`)
        .join(''),
  };
}
