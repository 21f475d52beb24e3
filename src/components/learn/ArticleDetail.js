import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A line of article metadata, with `icon` centered on the first line of `text`. */
export function ArticleDetail({ icon, text }) {
  const { colors, fonts } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: fonts.secondary.lineHeight }]}>
        <Icon name={icon} size={20} color={colors.primary} />
      </View>
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
