import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export const DOSE_STATUS_MARKS = {
  upcoming: { icon: 'clock-outline', tone: 'neutral' },
  due: { icon: 'bell-ring', tone: 'blue' },
  missed: { icon: 'alert', tone: 'amber' },
  taken: { icon: 'check-circle', tone: 'green' },
  skipped: { icon: 'minus-circle-outline', tone: 'neutral' },
};

export function DoseStatusLabel({ status, text }) {
  const { icon, tone } = DOSE_STATUS_MARKS[status];
  const { content } = useAppTheme().tones[tone];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={20} color={content} />
      <AppText variant="secondaryStrong" color={content} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
