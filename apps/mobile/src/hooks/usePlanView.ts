import { fittedView, movedView, type PlanFrame, type PlanView } from '@jobsite/shared/plans';
import type { PlanPoint } from '@jobsite/shared/types';
import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export interface PlanSteering {
  /** The view at this instant. */
  now(): PlanView;
  move(from: PlanPoint, to: PlanPoint, factor: number): void;
  settle(): void;
  zoomBy(factor: number): void;
  fit(): void;
}

interface PlanViews {
  /** Follows the fingers, outside React. */
  live: SharedValue<PlanView>;
  /** Where they last came to rest, which is what gets drawn sharply. */
  settled: PlanView;
  steering: PlanSteering;
}

// Holds the view on this thread: reading a shared value back waits for the UI thread.
class ViewKeeper {
  private chosen: PlanView | null = null;

  constructor(
    private readonly live: SharedValue<PlanView>,
    private readonly onSettle: (view: PlanView | null) => void,
  ) {}

  steer(frame: PlanFrame): PlanSteering {
    const middle = { x: frame.canvas.width / 2, y: frame.canvas.height / 2 };
    const now = (): PlanView => this.chosen ?? fittedView(frame);
    const settle = (): void => this.onSettle(this.chosen);
    const choose = (view: PlanView | null): void => {
      this.chosen = view;
      this.live.set(now());
    };
    const move: PlanSteering['move'] = (from, to, factor) => choose(movedView(frame, now(), from, to, factor));
    return {
      now,
      move,
      settle,
      zoomBy(factor) {
        move(middle, middle, factor);
        settle();
      },
      fit() {
        choose(null);
        settle();
      },
    };
  }
}

/** The page fits the canvas, also through a change of its size, until the person moves it. */
export function usePlanView(frame: PlanFrame): PlanViews {
  const fitted = useMemo(() => fittedView(frame), [frame]);
  const live = useSharedValue(fitted);
  const [chosen, setChosen] = useState<PlanView | null>(null);
  const [keeper] = useState(() => new ViewKeeper(live, setChosen));
  const steering = useMemo(() => keeper.steer(frame), [keeper, frame]);

  useEffect(() => live.set(steering.now()), [live, steering]);

  return { live, settled: chosen ?? fitted, steering };
}
