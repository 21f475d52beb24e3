import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '../../config/layout';
import { useIsInert } from '../../context/InertContext';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FieldFrame } from './FieldFrame';

const MULTILINE_MIN_LINE_COUNT = 4;

/**
 * A labelled text input. `textVariant="heading"` suits a key number, `unit` follows the value, and
 * `isLabelHidden` leaves the label to screen readers. Other props go to TextInput.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = Boolean(error),
  value,
  onChange,
  onBlur,
  icon,
  unit,
  textVariant = 'body',
  multiline = false,
  ...inputProps
}) {
  const { colors, fonts, dark, isLargeText } = useAppTheme();
  const isInert = useIsInert();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = fonts[textVariant];
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const isUnitBelow = isLargeText && unit?.length > 1;
  const unitText = unit && <AppText variant="secondary">{unit}</AppText>;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.error : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={26} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isInert}
          tabIndex={isInert ? -1 : 0}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          scrollEnabled={false}
          allowFontScaling={false}
          autoComplete="off"
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          style={[
            styles.input,
            { fontFamily, fontSize, color: colors.text },
            multiline && [
              styles.multiline,
              { minHeight: lineHeight * MULTILINE_MIN_LINE_COUNT + SPACING.xl },
            ],
          ]}
          {...inputProps}
        />
        {!isUnitBelow && unitText}
      </View>
      {isUnitBelow && unitText}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  // The box's border shows focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_CONTROL_HEIGHT - 4,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
