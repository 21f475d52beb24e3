import { StyleSheet } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const OUTLINE_WIDTH = 2;

function getButtonColors(variant, { colors, tones }) {
  return {
    primary: { content: colors.onPrimary, container: colors.primary },
    tonal: tones.green,
    outlined: { content: colors.primary, border: colors.primary },
    surface: { content: colors.primary, container: colors.surface },
    text: { content: colors.primary },
    danger: { content: colors.onError, container: colors.error },
    dangerTonal: tones.red,
    dangerSurface: { content: colors.error, container: colors.surface },
    dangerText: { content: colors.error },
    disabled: { content: colors.onDisabled, container: colors.disabled },
  }[variant];
}

/** A button whose label wraps. `accessibilityLabel`, when given, must start with `label`. */
export function Button({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  variant = 'primary',
  isDisabled = false,
  onPress,
  style,
}) {
  const theme = useAppTheme();
  const { content, container, border } = getButtonColors(
    isDisabled ? 'disabled' : variant,
    theme,
  );
  const hasRoomForIcons = !theme.isLargeText;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: container },
        border && [styles.outline, { borderColor: border }],
        style,
      ]}
    >
      {icon && hasRoomForIcons && <Icon name={icon} color={content} />}
      <AppText
        variant="bodyStrong"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && hasRoomForIcons && (
        <Icon name={trailingIcon} color={content} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  outline: {
    borderWidth: OUTLINE_WIDTH,
    paddingVertical: SPACING.sm - OUTLINE_WIDTH,
  },
  label: { flexShrink: 1 },
});
