import type { Outline } from '../types';
import type { Target } from './aim/target';
import type { PinBoard } from './anchors';
import { subtract } from './geometry';
import type { MeasureCommand } from './measurer.types';
import type { TapeCheck } from './tape-check';
import { carriesOver, emptyWork, reshaped, type Work } from './work';

/** All that a person has done and chosen. Each edit gives a new one. */
export interface Desk {
  work: Work;
  /** What undo goes back to, oldest first. */
  past: readonly Work[];
  moving: number | null;
  snapping: boolean;
  tape: TapeCheck | null;
  detached: Outline | null;
}

export const EMPTY_DESK: Desk = {
  work: emptyWork('length'),
  past: [],
  moving: null,
  snapping: true,
  tape: null,
  detached: null,
};

const MOST_UNDOS = 50;
/** Whoever closes a chain is after its area. */
const CLOSING = { closed: true, mode: 'area' } as const;

function edited(desk: Desk, change: Partial<Work>): Desk {
  return {
    ...desk,
    work: reshaped(desk.work, change),
    past: [...desk.past, desk.work].slice(-MOST_UNDOS),
    moving: null,
  };
}

function undone(desk: Desk): Desk {
  const { work, past, moving } = desk;
  if (moving !== null) return { ...desk, moving: null };
  // Further back than it remembers, undo still takes points off the end.
  const earlier = past[past.length - 1] ?? { points: work.points.slice(0, -1), closed: false };
  const mode = 'mode' in earlier && !carriesOver(earlier, work.mode) ? earlier.mode : work.mode;
  return { ...desk, work: reshaped(work, { ...earlier, mode }), past: past.slice(0, -1) };
}

export function cleared(desk: Desk, mode = desk.work.mode): Desk {
  return { ...desk, work: emptyWork(mode), past: [], moving: null, detached: null };
}

export function afterCommand(desk: Desk, command: MeasureCommand): Desk {
  const { work } = desk;
  switch (command.type) {
    case 'undo':
      return undone(desk);
    case 'clear':
      return cleared(desk);
    case 'close':
      return work.points.length > 2 && !work.closed && work.mode !== 'square' ? edited(desk, CLOSING) : desk;
    case 'mode':
      if (command.mode === work.mode) return desk;
      if (desk.detached || !carriesOver(work, command.mode)) return cleared(desk, command.mode);
      return { ...desk, work: reshaped(work, { mode: command.mode }), moving: null };
    case 'move':
      return work.points[command.index] ? { ...desk, moving: command.index } : desk;
    case 'delete': {
      // The top of a height means nothing without its foot.
      const kept = (index: number): boolean =>
        work.mode === 'height' ? index < command.index : index !== command.index;
      return work.points[command.index]
        ? edited(desk, { points: work.points.filter((_, index) => kept(index)) })
        : desk;
    }
    case 'snapping':
      return { ...desk, snapping: command.on };
    case 'tape':
      return { ...desk, tape: command.check };
  }
}

export function afterPlacing(desk: Desk, target: Target, pins: PinBoard): Desk {
  const { work, moving } = desk;
  if (moving === null && target.onPoint === 0 && work.points.length > 2) return edited(desk, CLOSING);
  const point = {
    pin: pins.pin(target.p),
    errors: target.errors,
    toAimed: target.aimed && subtract(target.aimed, target.p),
  };
  // The top of a height was found from its foot, so it is taken again when the foot moves.
  if (work.mode === 'height' && moving === 0) return edited(desk, { points: [point] });
  const index = moving ?? work.points.length;
  return edited(desk, { points: [...work.points.slice(0, index), point, ...work.points.slice(index + 1)] });
}
