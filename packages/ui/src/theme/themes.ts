import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from '../brand/palettes';
import { fontFamilies } from './tokens';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

function createPaperColors(palette: Palette, inversePalette: Palette): MD3Theme['colors'] {
  const { primary, onPrimary, primaryTint, surface } = palette;
  return {
    primary,
    onPrimary,
    primaryContainer: primaryTint,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryTint,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryTint,
    onTertiaryContainer: primary,
    error: palette.missed,
    onError: surface,
    errorContainer: palette.missedTint,
    onErrorContainer: palette.missed,
    background: palette.background,
    onBackground: palette.text,
    surface,
    onSurface: palette.text,
    surfaceVariant: palette.neutralTint,
    onSurfaceVariant: palette.textSecondary,
    surfaceDisabled: palette.neutralTint,
    onSurfaceDisabled: palette.outline,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: inversePalette.surface,
    inverseOnSurface: inversePalette.text,
    inversePrimary: inversePalette.primary,
    shadow: palette.black,
    scrim: palette.black,
    backdrop: palette.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createNavigationTheme(palette: Palette, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.divider,
      notification: palette.missed,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

/** Paper's Babel plugin does not map `MD3DarkTheme`, so importing it would bundle all of Paper. */
function createTheme(palette: Palette, inversePalette: Palette): AppTheme {
  const isDark = palette === darkPalette;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: createPaperColors(palette, inversePalette),
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    palette,
    navigation: createNavigationTheme(palette, isDark),
  };
}

export const lightTheme = createTheme(lightPalette, darkPalette);
export const darkTheme = createTheme(darkPalette, lightPalette);
