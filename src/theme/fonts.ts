// Each font is imported by its own path, because a package root bundles all of its fonts.
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

import { FONT_FAMILIES } from './typography';

/** The argument of expo-font's `useFonts`. It has the icon font, so the first frame has icons. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Outfit_400Regular,
  [FONT_FAMILIES.medium]: Outfit_500Medium,
  [FONT_FAMILIES.bold]: Outfit_700Bold,
  ...MaterialIcons.font,
};
