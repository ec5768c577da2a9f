import { DEGREE, type Lens, type ScreenPoint } from '../ar';
import { focalLength, type Viewpoint } from './viewpoint';

// A drag starts in low gear, so that a short one moves the crosshair by a millimetre or two a unit. Over its first
// RUN_UP units it speeds up to TOP_GEAR, at which the room moves that many times as far as the finger.
const LOW_GEAR = 0.15;
const TOP_GEAR = 1.5;
const RUN_UP = 90;
const GAIN = (TOP_GEAR - LOW_GEAR) / RUN_UP;
const RUN_UP_TRAVEL = ((LOW_GEAR + TOP_GEAR) / 2) * RUN_UP;
const STEEPEST = 89 * DEGREE;

function travelOf(drag: number): number {
  return drag < RUN_UP ? LOW_GEAR * drag + (GAIN * drag * drag) / 2 : RUN_UP_TRAVEL + (drag - RUN_UP) * TOP_GEAR;
}

function dragOf(travel: number): number {
  if (travel >= RUN_UP_TRAVEL) return RUN_UP + (travel - RUN_UP_TRAVEL) / TOP_GEAR;
  return (Math.sqrt(LOW_GEAR * LOW_GEAR + 2 * GAIN * travel) - LOW_GEAR) / GAIN;
}

function regeared([x, y]: ScreenPoint, gearing: (length: number) => number): ScreenPoint {
  const length = Math.hypot(x, y);
  const ratio = length && gearing(length) / length;
  return [x * ratio, y * ratio];
}

type Heading = Pick<Viewpoint, 'yaw' | 'pitch'>;

/** The room follows the finger. `drag` is the whole way from where the finger landed, when the heading was `from`. */
export function turnByDrag(from: Heading, drag: ScreenPoint, viewport: Lens['viewport']): Heading {
  const [right, down] = regeared(drag, travelOf);
  const focal = focalLength(viewport);
  return { yaw: from.yaw + right / focal, pitch: Math.max(-STEEPEST, Math.min(STEEPEST, from.pitch + down / focal)) };
}

/** The drag that turns one heading into another, the short way round. */
export function dragToTurn(from: Heading, to: Heading, viewport: Lens['viewport']): ScreenPoint {
  const focal = focalLength(viewport);
  const yaw = Math.atan2(Math.sin(to.yaw - from.yaw), Math.cos(to.yaw - from.yaw));
  return regeared([yaw * focal, (to.pitch - from.pitch) * focal], dragOf);
}
