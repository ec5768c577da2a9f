import { bytesOfBase64 } from '@jobsite/shared/markup';
import type { View } from 'react-native';

/** A PNG of a view as it is drawn, scrolled out of sight or not. The view must not be collapsable. */
export async function captureView(view: View): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  return bytesOfBase64(await captureRef(view, { format: 'png', result: 'base64' }));
}
