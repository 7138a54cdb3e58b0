import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from '../brand/palettes';
import type { AppTheme } from './themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
