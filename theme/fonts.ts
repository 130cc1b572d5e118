import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from '@/theme/typography';

/** The argument of `useFonts`, for a runtime without the fonts that app.config.ts embeds. */
export const fontAssets = {
  [fontFamilies.regular]: Manrope_400Regular,
  [fontFamilies.semiBold]: Manrope_600SemiBold,
  [fontFamilies.extraBold]: Manrope_800ExtraBold,
  ...Ionicons.font,
};
