import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The font assets for interface text, by the family name under which the app loads each. */
export const InterfaceFontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const satisfies Record<string, keyof typeof InterfaceFontAssets>;

export const TextVariants = {
  display: { fontFamily: FontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FontFamilies.semibold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FontFamilies.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FontFamilies.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: FontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FontFamilies.regular, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TextVariants;
