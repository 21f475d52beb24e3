import { StyleSheet } from 'react-native';
import { DefaultTheme } from 'react-native-paper';
import { COLOR_SCHEMES } from './colors';
import { createTypography, getTextDensity } from './typography';

const TEXT_COLOR_ROLES = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  subheading: 'heading',
  secondary: 'secondaryText',
  axis: 'secondaryText',
};

function createTextStyles(typography, colors) {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries(typography).map(([variant, font]) => [
        variant,
        { ...font, color: colors[TEXT_COLOR_ROLES[variant] ?? 'text'] },
      ]),
    ),
  );
}

/** Builds the Paper theme, extended with the app's colors, tones and scaled text styles. */
function createTheme({ colorScheme, textScale, windowWidth, isReducedMotion }) {
  const { colors, tones } = COLOR_SCHEMES[colorScheme];
  const typography = createTypography(textScale, windowWidth);
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, ...colors, onSurface: colors.text },
    fonts: { ...DefaultTheme.fonts, ...typography },
    animation: { scale: isReducedMotion ? 0 : 1 },
    textStyles: createTextStyles(typography, colors),
    tones,
    textScale,
    windowWidth,
    isReducedMotion,
    ...getTextDensity(typography, windowWidth),
  };
}

const themesByKey = new Map();

/** Returns the same theme object for equal `settings`, which are the parameters of createTheme. */
export function getTheme(settings) {
  const key = JSON.stringify(settings);
  if (!themesByKey.has(key)) {
    themesByKey.set(key, createTheme(settings));
  }
  return themesByKey.get(key);
}
