import { StyleSheet, View } from 'react-native';
import {
  MIN_CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** One option of a ChoiceGroup. Selection shows as a fill and a check mark. */
export function Choice({
  label,
  accessibilityLabel,
  description,
  icon,
  leading,
  layout,
  role,
  isSelected,
  onPress,
  style,
}) {
  const { colors, isLargeText } = useAppTheme();
  const contentColor = isSelected ? colors.onPrimary : colors.text;
  const isColumn = layout === 'column';
  const hasLeadingCheck = isSelected && (!isColumn || isLargeText);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={
        accessibilityLabel ?? [label, description].filter(Boolean).join(', ')
      }
      onPress={onPress}
      style={[
        styles.choice,
        layout === 'row' && styles.rowChoice,
        layout === 'chips' && styles.chip,
        isLargeText && styles.wrapped,
        style,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outline,
        },
      ]}
    >
      {leading}
      {icon && !hasLeadingCheck && (
        <Icon
          name={icon}
          size={28}
          color={isSelected ? contentColor : colors.primary}
        />
      )}
      {hasLeadingCheck && <Icon name="check" size={22} color={contentColor} />}
      <View style={[styles.text, isColumn && styles.columnText]}>
        <AppText
          variant={layout === 'chips' ? 'secondaryStrong' : 'bodyStrong'}
          color={contentColor}
        >
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText
            variant="secondary"
            color={isSelected ? contentColor : colors.secondaryText}
          >
            {description}
          </AppText>
        )}
      </View>
      {isSelected && !hasLeadingCheck && (
        <Icon name="check" color={contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: MIN_CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  rowChoice: {
    flexGrow: 1,
    justifyContent: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    columnGap: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  wrapped: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
  columnText: { flexGrow: 1 },
});
