import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Puts a `label` and `hint` above a control, and its `error` below. */
export function FieldFrame({ label, hint, error, children }) {
  const { colors } = useAppTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {Boolean(label || hint) && (
        <View>
          {Boolean(label) && <AppText variant="bodyStrong">{label}</AppText>}
          {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={22} color={colors.error} />
          <AppText
            variant="secondaryStrong"
            color={colors.error}
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginBottom: SPACING.xs },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});
