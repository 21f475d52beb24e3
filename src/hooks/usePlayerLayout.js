import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../config/layout';
import { useAppTheme } from '../context/ThemeContext';

// The header, the two rows of controls and the padding around the content.
const FRAME_HEIGHT = 260;
const MIN_SPACIOUS_HEIGHT = 440;
const MIN_PACER_SIZE = 136;
const MAX_PACER_SIZE = 320;
// The longest instruction, "Deep breath in", and the widest count, "15".
const INSTRUCTION_WIDTH_EM = 7.25;
const COUNT_WIDTH_EM = 1.4;

/**
 * Sizes the player to the window. The pacer takes the height that the text leaves at its longest,
 * so it keeps its size from phase to phase and needs no layout pass before its first frame.
 */
export function usePlayerLayout() {
  const { fonts, isLargeText } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = width - 2 * SPACING.gutter;
  const contentHeight = height - insets.top - insets.bottom - FRAME_HEIGHT;
  const isCompact = contentHeight < MIN_SPACIOUS_HEIGHT;
  const isCountBeside = isCompact || isLargeText;

  const instructionVariant =
    ['display', 'title', 'heading'].find(
      variant => fonts[variant].fontSize * INSTRUCTION_WIDTH_EM <= contentWidth,
    ) ?? 'subheading';
  const detailVariant = isCompact ? 'body' : 'lead';
  const countVariant = isCompact && !isLargeText ? 'title' : 'display';
  const detailMinHeight = 2 * fonts[detailVariant].lineHeight;

  const textHeight =
    fonts[instructionVariant].lineHeight +
    detailMinHeight +
    fonts.body.lineHeight +
    (isCountBeside ? 0 : fonts[countVariant].lineHeight);
  const countWidth = fonts[countVariant].fontSize * COUNT_WIDTH_EM;
  const sideWidth = isLargeText ? countWidth : 2 * countWidth;
  const pacerSize = Math.min(
    MAX_PACER_SIZE,
    contentWidth - (isCountBeside ? sideWidth : 0),
    Math.max(MIN_PACER_SIZE, contentHeight - textHeight),
  );

  return {
    instructionVariant,
    detailVariant,
    detailMinHeight,
    countVariant,
    isCountBeside,
    pacerSize,
  };
}
