import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { Arimo_400Regular_Italic } from '@expo-google-fonts/arimo/400Regular_Italic';
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold';
import { Arimo_700Bold_Italic } from '@expo-google-fonts/arimo/700Bold_Italic';

/** The font assets for diagram text, by the family name under which the app loads each. */
export const DiagramFontAssets = {
  Arimo_400Regular,
  Arimo_400Regular_Italic,
  Arimo_700Bold,
  Arimo_700Bold_Italic,
};

export function getDiagramFontFamily(isBold: boolean, isItalic: boolean): keyof typeof DiagramFontAssets {
  if (isBold) return isItalic ? 'Arimo_700Bold_Italic' : 'Arimo_700Bold';
  return isItalic ? 'Arimo_400Regular_Italic' : 'Arimo_400Regular';
}
