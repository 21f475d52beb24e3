import { hex as getContrastRatio } from 'wcag-contrast';
import { COLOR_SCHEMES } from '../../../config/colors';
import { PLAYER_COLORS } from '../playerColors';

const { text, primary } = COLOR_SCHEMES.dark.colors;
const { gradient, progressText, ringByPhaseKind } = PLAYER_COLORS;

function getLowestContrast(color) {
  return Math.min(...gradient.map(stop => getContrastRatio(color, stop)));
}

test.each([text, progressText])(
  'text in %s has 7:1 contrast on the whole gradient',
  color => {
    expect(getLowestContrast(color)).toBeGreaterThanOrEqual(7);
  },
);

test('an outlined button has 7:1 contrast at the bottom of the gradient', () => {
  expect(getContrastRatio(primary, gradient.at(-1))).toBeGreaterThanOrEqual(7);
});

test.each(Object.keys(ringByPhaseKind))(
  'the %s ring has 3:1 contrast on the whole gradient',
  kind => {
    expect(getLowestContrast(ringByPhaseKind[kind])).toBeGreaterThanOrEqual(3);
  },
);
