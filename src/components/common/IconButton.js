import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is its screen reader name. Without `tone` it has the surface color. */
export function IconButton({ icon, label, tone, isDisabled, onPress }) {
  const { colors, tones } = useAppTheme();
  const { content, container } = tones[tone] ?? {
    content: colors.primary,
    container: colors.surface,
  };
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: container }]}
    >
      <Icon
        name={icon}
        size={26}
        color={isDisabled ? colors.outline : content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
