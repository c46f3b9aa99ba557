import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { LibertinusSerif_400Regular } from '@expo-google-fonts/libertinus-serif/400Regular';
import { LibertinusSerif_400Regular_Italic } from '@expo-google-fonts/libertinus-serif/400Regular_Italic';
import { type FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.math]: LibertinusSerif_400Regular,
  [FONT_FAMILIES.mathItalic]: LibertinusSerif_400Regular_Italic,
};
