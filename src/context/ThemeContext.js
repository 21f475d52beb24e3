import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { getTheme } from '../config/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { usePreferences } from './PreferencesContext';

/** Provides the theme that follows the system settings and the user's preferences. */
export function AppThemeProvider({ children }) {
  const { themeMode, textScale: preferredTextScale } = usePreferences();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const textScale = fontScale * preferredTextScale;
  const theme = getTheme({
    colorScheme,
    textScale,
    windowWidth,
    isReducedMotion,
  });
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

/**
 * Overrides the theme for `children`: `colorScheme` for content on a sky or a colored surface,
 * `maxTextScale` for content that must leave room for something else on the first screenful.
 */
export function ThemeScope({ colorScheme, maxTextScale = Infinity, children }) {
  const { dark, textScale, windowWidth, isReducedMotion } = useTheme();
  const theme = getTheme({
    colorScheme: colorScheme ?? (dark ? 'dark' : 'light'),
    textScale: Math.min(textScale, maxTextScale),
    windowWidth,
    isReducedMotion,
  });
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export function useAppTheme() {
  return useTheme();
}
