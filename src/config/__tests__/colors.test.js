import { hex as getContrastRatio } from 'wcag-contrast';
import { COLOR_SCHEMES, SKY_COLORS } from '../colors';

const TEXT_RATIO = 7;
const GRAPHIC_RATIO = 3;

function pairRoles(foregroundRoles, backgroundRoles) {
  return foregroundRoles.flatMap(foreground =>
    backgroundRoles.map(background => [foreground, background]),
  );
}

describe.each(Object.entries(COLOR_SCHEMES))(
  '%s scheme',
  (schemeName, { colors, tones }) => {
    test.each([
      ...pairRoles(
        ['text', 'secondaryText', 'heading', 'primary', 'error', 'warning'],
        ['background', 'surface'],
      ),
      ...pairRoles(['inverseOnSurface', 'inversePrimary'], ['inverseSurface']),
      ['onPrimary', 'primary'],
      ['onError', 'error'],
      ['text', 'divider'],
    ])('%s on %s has text contrast', (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(
      pairRoles(['outline', 'warningGraphic'], ['background', 'surface']),
    )('%s on %s has graphic contrast', (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(GRAPHIC_RATIO);
    });

    describe.each(Object.entries(tones))(
      '%s tone',
      (toneName, { content, container }) => {
        test.each([
          [content, container],
          [content, colors.surface],
          [colors.text, container],
          [colors.secondaryText, container],
        ])('%s on %s has text contrast', (foreground, background) => {
          expect(
            getContrastRatio(foreground, background),
          ).toBeGreaterThanOrEqual(TEXT_RATIO);
        });
      },
    );
  },
);

test.each(Object.entries(SKY_COLORS))(
  'banner text has text contrast on the %s sky',
  (skyPhase, { gradient, colorScheme }) => {
    const ratios = gradient.map(color =>
      getContrastRatio(COLOR_SCHEMES[colorScheme].colors.heading, color),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(TEXT_RATIO);
  },
);
