import { DefaultTheme } from 'react-native-paper';
import { COLOR_SCHEMES } from './colors';
import { createTypography, getTextDensity } from './typography';

/** Builds the Paper theme, extended with the app's colors, tones and scaled text styles. */
export function createTheme({
  colorScheme,
  textScale,
  windowWidth,
  isReducedMotion,
}) {
  const { colors, tones } = COLOR_SCHEMES[colorScheme];
  const typography = createTypography(textScale, windowWidth);
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, ...colors, onSurface: colors.text },
    fonts: { ...DefaultTheme.fonts, ...typography },
    animation: { scale: isReducedMotion ? 0 : 1 },
    tones,
    textScale,
    windowWidth,
    isReducedMotion,
    ...getTextDensity(typography, windowWidth),
  };
}
