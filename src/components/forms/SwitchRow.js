import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useHaptics } from '../../hooks/useHaptics';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

// The whole row is the control. A native switch inside it would be a second, 31-point target.
function SwitchIndicator({ isOn }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
        {isOn && <Icon name="check" size={18} color={colors.primary} />}
      </View>
    </View>
  );
}

/** An on/off row for a ListCard. */
export function SwitchRow({ label, hint, icon, tone, value, onChange }) {
  const triggerHaptic = useHaptics();

  function handlePress() {
    triggerHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      icon={icon}
      tone={tone}
      title={label}
      subtitle={hint}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
