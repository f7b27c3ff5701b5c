import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

interface AppTheme extends MD3Theme {
  tokens: Colors;
  navigation: NavigationTheme;
}

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

const navigationFonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
};

function createPaperColors(tokens: Colors, inverse: Colors): MD3Theme['colors'] {
  return {
    primary: tokens.primary,
    onPrimary: tokens.onPrimary,
    primaryContainer: tokens.primaryContainer,
    onPrimaryContainer: tokens.primary,
    secondary: tokens.secondaryText,
    onSecondary: tokens.card,
    secondaryContainer: tokens.inset,
    onSecondaryContainer: tokens.text,
    tertiary: tokens.saving,
    onTertiary: tokens.onSaving,
    tertiaryContainer: tokens.bestRow,
    onTertiaryContainer: tokens.saving,
    error: tokens.error,
    onError: tokens.onError,
    errorContainer: tokens.errorContainer,
    onErrorContainer: tokens.error,
    background: tokens.background,
    onBackground: tokens.text,
    surface: tokens.card,
    onSurface: tokens.text,
    surfaceVariant: tokens.inset,
    onSurfaceVariant: tokens.secondaryText,
    surfaceDisabled: tokens.inset,
    onSurfaceDisabled: tokens.outline,
    outline: tokens.outline,
    outlineVariant: tokens.border,
    inverseSurface: inverse.card,
    inverseOnSurface: inverse.text,
    inversePrimary: inverse.primary,
    shadow: tokens.shadow,
    scrim: tokens.scrim,
    backdrop: tokens.scrim,
    elevation: {
      level0: 'transparent',
      level1: tokens.card,
      level2: tokens.card,
      level3: tokens.card,
      level4: tokens.inset,
      level5: tokens.inset,
    },
  };
}

function createTheme(base: MD3Theme, tokens: Colors, inverse: Colors): AppTheme {
  return {
    ...base,
    fonts: paperFonts,
    colors: createPaperColors(tokens, inverse),
    tokens,
    navigation: {
      dark: base.dark,
      fonts: navigationFonts,
      colors: {
        primary: tokens.primary,
        background: tokens.background,
        card: tokens.tabBar,
        text: tokens.text,
        border: tokens.border,
        notification: tokens.badge,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): Colors {
  return useAppTheme().tokens;
}
