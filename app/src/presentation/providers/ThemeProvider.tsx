import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { usePreferences } from '../store/preferences.store';

export const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const system = useColorScheme();
  const chosen = usePreferences(state => state.theme);
  const isDark = (chosen === 'system' ? system : chosen) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}
