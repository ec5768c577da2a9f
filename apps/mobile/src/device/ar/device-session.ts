import type { ArSession } from '@jobsite/shared/ports';
import { Platform } from 'react-native';
import { jobsiteAr } from '../../../modules/jobsite-ar';
import { createNativeSession } from './native-session';

/** The device's own tracker. Making one starts nothing. */
export function createDeviceArSession(): ArSession {
  return createNativeSession(jobsiteAr, Platform.OS === 'android' ? 'arcore' : 'arkit');
}
