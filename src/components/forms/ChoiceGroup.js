import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useHaptics } from '../../hooks/useHaptics';
import { Choice } from './Choice';
import { FieldFrame } from './FieldFrame';

const MAX_COMPACT_LABEL_LENGTH = 7;

// A row without room for the check mark would wrap on selection, and shift the other options.
function canUseRow(options, { isCompact, isLargeText }) {
  const isShortPair =
    options.length === 2 &&
    options.every(({ label }) => label.length <= MAX_COMPACT_LABEL_LENGTH);
  return !isLargeText && (!isCompact || isShortPair);
}

/**
 * A single choice, or with `isMultiple` an array of values in option order.
 * @param options `{ value, label, description?, icon?, leading?, accessibilityLabel? }` each
 * @param layout 'column', 'row' or 'chips'; a row becomes a column where it does not fit
 */
export function ChoiceGroup({
  label,
  isLabelHidden = false,
  hint,
  error,
  options,
  value,
  onChange,
  layout = 'column',
  isMultiple = false,
}) {
  const theme = useAppTheme();
  const triggerHaptic = useHaptics();
  const effectiveLayout =
    layout === 'row' && !canUseRow(options, theme) ? 'column' : layout;
  const isSelected = optionValue =>
    isMultiple ? value.includes(optionValue) : value === optionValue;

  function toggleValue(pressedValue) {
    return options
      .map(option => option.value)
      .filter(optionValue =>
        optionValue === pressedValue
          ? !isSelected(optionValue)
          : isSelected(optionValue),
      );
  }

  function handlePress(pressedValue) {
    triggerHaptic('selection');
    onChange(isMultiple ? toggleValue(pressedValue) : pressedValue);
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} hint={hint} error={error}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={[styles.group, effectiveLayout !== 'column' && styles.row]}
      >
        {options.map(({ value: optionValue, ...option }) => (
          <Choice
            key={String(optionValue)}
            {...option}
            layout={effectiveLayout}
            style={
              effectiveLayout === 'row' &&
              (options.length === 3 ? styles.thirdWidth : styles.halfWidth)
            }
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected(optionValue)}
            onPress={() => handlePress(optionValue)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  halfWidth: { minWidth: '47%' },
  thirdWidth: { minWidth: '28%' },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
