import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

import { fontFamilies } from '@/theme/typography';

/** The fonts that a phone build embeds, and the browser preview has to load. */
export const BROWSER_FONTS = {
  [fontFamilies.regular]: Manrope_400Regular,
  [fontFamilies.semiBold]: Manrope_600SemiBold,
  [fontFamilies.extraBold]: Manrope_800ExtraBold,
};
