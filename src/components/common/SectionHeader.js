import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { AppText } from './AppText';

export function SectionHeader({ title, detail }) {
  return (
    <View style={styles.header}>
      <AppText variant="subheading" isHeading style={styles.text}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="secondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
