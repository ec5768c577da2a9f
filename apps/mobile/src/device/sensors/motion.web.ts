import type { MotionSource } from '@jobsite/shared/ports';
import { upFromOrientation } from '@jobsite/shared/tilt';
import type { UpVector } from '@jobsite/shared/types';

type AskingOrientationEvent = typeof DeviceOrientationEvent & { requestPermission?(): Promise<PermissionState> };

const SAMPLE_EVERY_MS = 20;

export const motionSource: MotionSource = {
  watch(onSample, onProblem) {
    let up: UpVector | undefined;
    let watching = true;
    const onOrientation = ({ beta, gamma }: DeviceOrientationEvent): void => {
      up = beta === null || gamma === null ? undefined : upFromOrientation(beta, gamma);
      if (!up) onProblem('unsupported');
    };
    const refused = (): void => {
      if (watching && !up) onProblem('denied');
    };

    const orientation: AskingOrientationEvent | undefined = window.DeviceOrientationEvent;
    if (!orientation) onProblem('unsupported');
    // Safari asks only during a tap, so "Try again" is what gets its question shown.
    orientation?.requestPermission?.().then((answer) => answer === 'denied' && refused(), refused);
    window.addEventListener('deviceorientation', onOrientation);
    // A browser reports only changes, so a phone at rest is sampled here.
    const timer = setInterval(() => up && onSample({ up, time: performance.now() / 1000 }), SAMPLE_EVERY_MS);
    return () => {
      watching = false;
      clearInterval(timer);
      window.removeEventListener('deviceorientation', onOrientation);
    };
  },
};
