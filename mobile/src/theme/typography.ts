import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  // An icon has no size until its font has loaded, which would shift the first screen's layout.
  ...MaterialCommunityIcons.font,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** One family per weight, used without `fontWeight`: Android resolves only regular and bold. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const textStyles = {
  heroPrice: createTextStyle('extraBold', 30, 38, -0.6),
  screenTitle: createTextStyle('extraBold', 26, 32, -0.5),
  stateTitle: createTextStyle('bold', 21, 28, -0.3),
  productTitle: createTextStyle('bold', 18, 24, -0.2),
  cardPrice: createTextStyle('extraBold', 18, 24, -0.2),
  section: createTextStyle('bold', 17, 22, -0.1),
  input: createTextStyle('regular', 16, 22),
  body: createTextStyle('regular', 15, 21),
  bodyMedium: createTextStyle('medium', 15, 21),
  bodyStrong: createTextStyle('semiBold', 15, 21),
  rowPrice: createTextStyle('bold', 15, 21),
  compactStrong: createTextStyle('semiBold', 14, 20),
  compactPrice: createTextStyle('bold', 14, 20),
  cardTitle: createTextStyle('medium', 14, 19),
  label: createTextStyle('semiBold', 13, 18),
  note: createTextStyle('regular', 13, 18),
  caption: createTextStyle('regular', 12, 17),
  captionStrong: createTextStyle('semiBold', 12, 17),
  tag: createTextStyle('bold', 11, 15),
};

export type TextVariant = keyof typeof textStyles;

/** The limit of the system's font scale for text that is already large or has a fixed slot. */
export const LIMITED_FONT_SCALE = 1.15;
