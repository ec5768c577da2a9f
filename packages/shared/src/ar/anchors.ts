import type { ArFrame, ArPose, ArSession, Vec3 } from '../ports';
import { composePoses, distance, invertPose, NO_TURN } from './geometry';

/** A place in the room that follows the tracker's map. `pose` is in the latest frame's coordinates. */
export interface Pin {
  readonly id: string;
  pose: ArPose;
}

export interface PinBoard {
  pin(p: Vec3): Pin;
  /** Gives every other placed pin's anchor back to the tracker. */
  keepOnly(pins: ReadonlySet<Pin>): void;
  /** Brings every pin up to date. Returns how the map has moved near the camera, if it has. */
  follow(frame: ArFrame): ArPose | null;
  /** The anchor near the camera, for drawing what is not placed yet. */
  scratch(): Pin | null;
  /** For when the tracker has dropped its anchors itself, or is about to. */
  forget(): void;
}

/** An anchor tells how the map moves only near itself, so the scratch anchor is renewed after a walk this long. */
const SCRATCH_REACH = 3;
/** Smaller moves of the map, in metres and in half radians, are left to add up. */
const LEAST_SHIFT = 0.001;
const LEAST_TURN = 0.0002;

let nextId = 0;

function differ(a: ArPose, b: ArPose): boolean {
  const turn = Math.abs(a.q[0] - b.q[0]) + Math.abs(a.q[1] - b.q[1]) + Math.abs(a.q[2] - b.q[2]);
  return turn > LEAST_TURN || distance(a.p, b.p) > LEAST_SHIFT;
}

export function createPinBoard(session: ArSession): PinBoard {
  const placed = new Map<string, Pin>();
  let scratch: Pin | null = null;
  /** Takes over from the scratch anchor once the tracker reports it. */
  let successor: Pin | null = null;

  function anchorAt(p: Vec3): Pin {
    const pin = { id: `a${nextId++}`, pose: { p, q: NO_TURN } };
    session.addAnchor(pin.id, pin.pose);
    return pin;
  }

  function followScratch(frame: ArFrame): ArPose | null {
    const poseOf = (pin: Pin | null): ArPose | undefined =>
      pin ? frame.anchors.find(({ id }) => id === pin.id)?.pose : undefined;
    const [now, next] = [poseOf(scratch), poseOf(successor)];
    let shift: ArPose | null = null;
    if (scratch && now && differ(now, scratch.pose)) {
      shift = composePoses(now, invertPose(scratch.pose));
      scratch.pose = now;
    }
    if (successor && next) {
      if (scratch) session.removeAnchor(scratch.id);
      scratch = { id: successor.id, pose: next };
      successor = null;
    } else if (!successor && frame.tracking === 'normal') {
      if (!now || distance(now.p, frame.camera.p) > SCRATCH_REACH) successor = anchorAt(frame.camera.p);
    }
    return shift;
  }

  return {
    pin(p) {
      const pin = anchorAt(p);
      placed.set(pin.id, pin);
      return pin;
    },
    keepOnly(pins) {
      for (const pin of placed.values()) {
        if (pins.has(pin)) continue;
        placed.delete(pin.id);
        session.removeAnchor(pin.id);
      }
    },
    follow(frame) {
      const shift = followScratch(frame);
      // A pin that the tracker does not report, being new or out of sight, goes with the map.
      if (shift) for (const pin of placed.values()) pin.pose = composePoses(shift, pin.pose);
      for (const anchor of frame.anchors) {
        const pin = placed.get(anchor.id);
        if (pin) pin.pose = anchor.pose;
      }
      return shift;
    },
    scratch: () => scratch,
    forget() {
      placed.clear();
      scratch = successor = null;
    },
  };
}
