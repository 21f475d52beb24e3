import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { AppText } from '../common/AppText';

/** A bold `title` with `children` at the end of its line, or below it when they do not fit. */
export function SplitLine({ title, children }) {
  return (
    <View style={styles.line}>
      <AppText variant="bodyStrong" style={styles.part}>
        {title}
      </AppText>
      <View style={styles.part}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  part: { maxWidth: '100%' },
});
