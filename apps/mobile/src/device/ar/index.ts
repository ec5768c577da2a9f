import { cameraPermission } from './camera-permission';
import { createDeviceArSession } from './device-session';

export const arDevices = { cameraPermission, createSession: createDeviceArSession };
