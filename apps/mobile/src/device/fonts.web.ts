import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Asset } from 'expo-asset';
import { FONT_FILES } from '../theme';

/** expo-font declares every face as regular, and a browser would then thicken the bold one again. */
export function loadFonts(): Promise<unknown> {
  const faces = Object.entries(FONT_FILES).map(([family, file]) => {
    const weight = family.endsWith('Bold') ? 'bold' : 'normal';
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { weight });
    document.fonts.add(face);
    return face.load();
  });
  return Promise.all([...faces, MaterialCommunityIcons.loadFont()]);
}
