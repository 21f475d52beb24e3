import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';

/** The ordered counterpart of BulletList. */
export function NumberedList({ items }) {
  const { colors, fonts } = useAppTheme();
  const numberStyle = { minWidth: fonts.body.fontSize };
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <AppText
            variant="bodyStrong"
            color={colors.primary}
            style={numberStyle}
          >
            {`${index + 1}.`}
          </AppText>
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
