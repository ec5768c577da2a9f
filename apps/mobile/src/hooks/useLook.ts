import { StyleSheet } from 'react-native';
import { useSettingsStore } from '../stores/settings-store';
import type { Look } from '../theme';

export function useLook(): Look {
  return useSettingsStore((state) => state.look);
}

/** Makes a hook that gives a style sheet, built once for each look. */
export function lookStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (look: Look) => Sheet & StyleSheet.NamedStyles<Sheet>,
): () => Sheet {
  const sheets = new WeakMap<Look, Sheet>();
  return function useSheet() {
    const look = useLook();
    let sheet = sheets.get(look);
    if (!sheet) sheets.set(look, (sheet = StyleSheet.create(build(look))));
    return sheet;
  };
}
