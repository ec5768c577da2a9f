import type { MotionSource } from '@jobsite/shared/ports';
import { upFromAccelerometer } from '@jobsite/shared/tilt';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

const SAMPLE_EVERY_MS = 16;

export const motionSource: MotionSource = {
  watch(onSample, onProblem) {
    let watching = true;
    Accelerometer.setUpdateInterval(SAMPLE_EVERY_MS);
    const subscription = Accelerometer.addListener((sample) =>
      onSample({ up: upFromAccelerometer(sample, Platform.OS === 'ios' ? 'ios' : 'android'), time: sample.timestamp }),
    );
    void Accelerometer.isAvailableAsync().then((available) => watching && !available && onProblem('unsupported'));
    return () => {
      watching = false;
      subscription.remove();
    };
  },
};
