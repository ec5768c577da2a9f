import type { ArSession } from '@jobsite/shared/ports';
import { createWebXrSession } from './webxr-session';

export function createDeviceArSession(): ArSession {
  return createWebXrSession();
}
