import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';

export function BulletList({
  items,
  variant = 'body',
  bulletColor,
  isNumbered = false,
}) {
  const { colors, fonts } = useAppTheme();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <AppText
            variant={isNumbered ? 'bodyStrong' : variant}
            color={bulletColor ?? colors.primary}
            aria-hidden={!isNumbered}
            style={isNumbered && { minWidth: fonts.body.fontSize }}
          >
            {isNumbered ? `${index + 1}.` : '•'}
          </AppText>
          <AppText variant={variant} style={styles.text}>
            {item}
          </AppText>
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
