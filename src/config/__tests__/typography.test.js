import {
  createTypography,
  fitLongestWord,
  getTextDensity,
} from '../typography';

test.each([
  [1, 320, 18],
  [2, 390, 36],
  [3.571, 320, 36],
  [3.571, 390, 46],
])(
  'body text at scale %d and width %d has size %d',
  (scale, windowWidth, expectedSize) => {
    expect(createTypography(scale, windowWidth).body.fontSize).toBe(
      expectedSize,
    );
  },
);

test.each([
  [1, 320, false],
  [1.3, 390, false],
  [1.3, 320, true],
  [2, 390, true],
])(
  'isLargeText at scale %d and width %d is %s',
  (scale, windowWidth, expected) => {
    expect(
      getTextDensity(createTypography(scale, windowWidth), windowWidth)
        .isLargeText,
    ).toBe(expected);
  },
);

test.each([
  ['Take two puffs', 36],
  ['Methylprednisolone', 24],
])(
  'fitLongestWord gives %j size %d at the largest scale',
  (text, expectedSize) => {
    expect(
      fitLongestWord(createTypography(3.571, 320).body, text, 320).fontSize,
    ).toBe(expectedSize);
  },
);
