/**
 * Text styles and their size caps. The app applies the system font scale here, not in the
 * native text view, so font size, line height and layout all follow the same capped value.
 */
import { MAX_CONTENT_WIDTH } from './layout';

export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  bold: 'Figtree-Bold',
  serif: 'Fraunces-SemiBold',
};

const { regular, bold, serif } = FONT_FAMILIES;

// `minLineEm` is the fewest ems that one line inside a card must hold.
const TEXT_STYLES = {
  display: { fontFamily: serif, size: 48, lineHeight: 56, minLineEm: 4.2 },
  title: { fontFamily: serif, size: 32, lineHeight: 38, minLineEm: 5.4 },
  heading: { fontFamily: serif, size: 28, lineHeight: 34, minLineEm: 6 },
  subheading: { fontFamily: serif, size: 22, lineHeight: 28, minLineEm: 6.4 },
  lead: { fontFamily: regular, size: 20, lineHeight: 29, minLineEm: 6.9 },
  body: { fontFamily: regular, size: 18, lineHeight: 25, minLineEm: 6.9 },
  bodyStrong: { fontFamily: bold, size: 18, lineHeight: 25, minLineEm: 6.9 },
  secondary: { fontFamily: regular, size: 16, lineHeight: 22, minLineEm: 7.8 },
  secondaryStrong: {
    fontFamily: bold,
    size: 16,
    lineHeight: 22,
    minLineEm: 7.8,
  },
  axis: { fontFamily: regular, size: 14, lineHeight: 18, minLineEm: 16 },
};

const TAB_LABEL_STYLE = { fontSize: 13, lineHeight: 15 };
const TAB_ROW_WIDTH_EM = 25;
const CARD_INSET = 72;
const CONTROL_INSET = 96;
const CHARACTER_WIDTH_EM = { [regular]: 0.52, [bold]: 0.56, [serif]: 0.57 };
const COMPACT_WIDTH_EM = 20;
const LARGE_TEXT_WIDTH_EM = 16;

/** Returns each text style at `scale`, capped by `windowWidth`. */
export function createTypography(scale, windowWidth) {
  const lineWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - CARD_INSET;
  return Object.fromEntries(
    Object.entries(TEXT_STYLES).map(
      ([variant, { fontFamily, size, lineHeight, minLineEm }]) => {
        const maxSize = Math.max(size, lineWidth / minLineEm);
        const baseStyle = { fontFamily, fontSize: size, lineHeight };
        return [
          variant,
          resizeTextStyle(baseStyle, Math.min(size * scale, maxSize)),
        ];
      },
    ),
  );
}

/** `isCompact`: a row has no room for extras. `isLargeText`: rows and grids must become one column. */
export function getTextDensity(typography, windowWidth) {
  const widthEm =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) / typography.body.fontSize;
  return {
    isCompact: widthEm < COMPACT_WIDTH_EM,
    isLargeText: widthEm < LARGE_TEXT_WIDTH_EM,
  };
}

function estimateLongestWordEm({ fontFamily }, text) {
  return (
    Math.max(...text.split(/[\s-]/).map(word => word.length)) *
    CHARACTER_WIDTH_EM[fontFamily]
  );
}

/** Returns true when every word of `text` fits in a card beside `reservedWidth`. */
export function checkWordsFit(textStyle, text, windowWidth, reservedWidth) {
  const lineWidth =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - CARD_INSET - reservedWidth;
  return (
    estimateLongestWordEm(textStyle, text) * textStyle.fontSize <= lineWidth
  );
}

/** Reduces `textStyle` until the longest word of `text` fits on one line inside a control. */
export function fitLongestWord(textStyle, text, windowWidth) {
  const lineWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - CONTROL_INSET;
  const fittingSize = lineWidth / estimateLongestWordEm(textStyle, text);
  const maxSize = Math.max(fittingSize, TEXT_STYLES.body.size);
  return resizeTextStyle(textStyle, Math.min(textStyle.fontSize, maxSize));
}

/** Returns `textStyle` at `fontSize`, with a proportional line height. */
function resizeTextStyle(textStyle, fontSize) {
  return {
    ...textStyle,
    fontSize: Math.round(fontSize),
    lineHeight: Math.round(
      (fontSize * textStyle.lineHeight) / textStyle.fontSize,
    ),
  };
}

/** Five labels share one row, so they grow only as far as the row's width allows. */
export function getTabLabelStyle(scale, windowWidth) {
  const maxSize = Math.min(windowWidth, MAX_CONTENT_WIDTH) / TAB_ROW_WIDTH_EM;
  return resizeTextStyle(
    TAB_LABEL_STYLE,
    Math.min(TAB_LABEL_STYLE.fontSize * scale, maxSize),
  );
}
