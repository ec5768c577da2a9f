import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import identity from '../../identity.json';

export async function openSystemSettings(): Promise<boolean> {
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${identity.applicationId}` });
  return true;
}
