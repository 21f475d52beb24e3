import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/layout';

/** A centered column with the screen gutter, limited to a readable width on tablets. */
export function ContentColumn({ style, children }) {
  return <View style={[styles.column, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
});
