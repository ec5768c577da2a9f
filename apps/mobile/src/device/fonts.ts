import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { FONT_FILES } from '../theme';

export function loadFonts(): Promise<unknown> {
  return loadAsync({ ...FONT_FILES, ...MaterialCommunityIcons.font });
}
