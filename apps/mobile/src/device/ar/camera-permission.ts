import type { CameraPermission } from '@jobsite/shared/ports';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export const cameraPermission: CameraPermission = {
  isGranted: async () => (await getCameraPermissionsAsync()).granted,
  request: async () => (await requestCameraPermissionsAsync()).granted,
};
