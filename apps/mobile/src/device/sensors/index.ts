import { micLevel } from './microphone';
import { motionSource } from './motion';
import { torch } from './torch';

export const sensorDevices = { motionSource, micLevel, torch };
