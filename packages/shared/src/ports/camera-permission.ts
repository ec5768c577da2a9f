export interface CameraPermission {
  /** Whether the camera may be used now, without asking. */
  isGranted(): Promise<boolean>;
  /** Asks, if the system still allows asking. */
  request(): Promise<boolean>;
}
