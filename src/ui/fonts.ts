import { Alegreya_700Bold } from '@expo-google-fonts/alegreya/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';

export const FONT_SOURCES = {
  Alegreya_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  SourceSans3_700Bold,
};

export const FONT_FAMILIES = {
  serif: 'Alegreya_700Bold',
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;
