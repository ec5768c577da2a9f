import type { KeyValueStore } from '@jobsite/shared/ports';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** SQLite on phones, IndexedDB in browsers. */
export function openKeyValues(name: string): KeyValueStore {
  return createAsyncStorage(name);
}
