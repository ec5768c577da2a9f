import { NoiseMeter, type NoiseState } from '@jobsite/shared/noise';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { runtime } from '../stores/runtime';
import { useAwake } from './useAwake';
import { useInFront } from './useInFront';

/** A meter that stops when its screen is no longer seen. */
export function useNoiseMeter(): [NoiseMeter, NoiseState] {
  const [meter] = useState(() => new NoiseMeter(runtime().devices.sensors.micLevel, runtime().small));
  const state = useSyncExternalStore(meter.subscribe, meter.getState);
  const inFront = useInFront();

  useEffect(() => meter.setInFront(inFront), [meter, inFront]);
  useEffect(() => () => meter.stop(), [meter]);
  useAwake(state.phase === 'listening');

  return [meter, state];
}
