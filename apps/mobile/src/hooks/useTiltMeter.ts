import { TiltMeter, type TiltState, type TiltTool } from '@jobsite/shared/tilt';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { buzz } from '../device/haptics';
import { runtime } from '../stores/runtime';
import { useAwake } from './useAwake';
import { useInFront } from './useInFront';

/** A meter that runs while its screen is seen. */
export function useTiltMeter(tool: TiltTool): [TiltMeter, TiltState] {
  const [meter] = useState(() => new TiltMeter(tool, runtime().devices.sensors.motionSource, runtime().small));
  const state = useSyncExternalStore(meter.subscribe, meter.getState);
  const inFront = useInFront();

  useEffect(() => {
    if (!inFront) return;
    meter.start();
    return () => meter.stop();
  }, [meter, inFront]);
  useEffect(() => meter.cameTrue.add(() => buzz('success')), [meter]);
  useAwake(inFront && (state.reading !== null || state.problem === 'pose'));

  return [meter, state];
}
