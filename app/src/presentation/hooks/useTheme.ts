import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { ThemeContext } from '../providers/ThemeProvider';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives a style sheet in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(describe(LIGHT_THEME));
  const dark = StyleSheet.create(describe(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
