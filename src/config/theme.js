import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { COLOR_SCHEMES } from './colors';
import { createTypography, getTextDensity } from './typography';

const PAPER_THEMES = { light: MD3LightTheme, dark: MD3DarkTheme };

/** Builds the Paper theme, extended with the app's colors, tones and scaled text styles. */
export function createTheme({
  colorScheme,
  textScale,
  windowWidth,
  isReducedMotion,
}) {
  const paperTheme = PAPER_THEMES[colorScheme];
  const { colors, tones } = COLOR_SCHEMES[colorScheme];
  const typography = createTypography(textScale, windowWidth);
  return {
    ...paperTheme,
    colors: { ...paperTheme.colors, ...colors, onSurface: colors.text },
    fonts: { ...paperTheme.fonts, ...typography },
    animation: { scale: isReducedMotion ? 0 : 1 },
    tones,
    textScale,
    windowWidth,
    isReducedMotion,
    ...getTextDensity(typography, windowWidth),
  };
}
