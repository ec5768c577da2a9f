import { WorkLight, type WorkLightState } from '@jobsite/shared/torch';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { runtime } from '../stores/runtime';
import { useAwake } from './useAwake';

/** A light that goes out when its screen is left, but not when the phone is locked: someone may be working by it. */
export function useWorkLight(): [WorkLight, WorkLightState] {
  const [light] = useState(() => new WorkLight(runtime().devices.sensors.torch));
  const state = useSyncExternalStore(light.subscribe, light.getState);

  useFocusEffect(
    useCallback(() => {
      void light.open();
      return () => void light.close();
    }, [light]),
  );
  useAwake(state.lit);

  return [light, state];
}
