import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from './FieldFrame';

/** Holds the selection in its own state, so a render of the screen behind it never resets it. */
function InlinePickerDialog({ title, pickerOptions, onConfirm, onCancel }) {
  const { InlinePicker } = useServices().dateTimePicker;
  const { dark } = useAppTheme();
  const [selection, setSelection] = useState(pickerOptions.value);
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <InlinePicker
        {...pickerOptions}
        isDark={dark}
        value={selection}
        onChange={setSelection}
      />
      <ButtonRow>
        <Button label="Cancel" variant="tonal" onPress={onCancel} />
        <Button label="Done" onPress={() => onConfirm(selection)} />
      </ButtonRow>
    </Dialog>
  );
}

/** A field that opens the platform's picker: a system dialog on Android, wheels in a dialog on iOS. */
export function PickerField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  valueText,
  pickerOptions,
  onChange,
}) {
  const { openSystemDialog } = useServices().dateTimePicker;
  const { colors, isLargeText } = useAppTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleConfirm(selection) {
    setIsDialogOpen(false);
    onChange(selection);
  }

  function handlePress() {
    if (openSystemDialog) {
      openSystemDialog({ ...pickerOptions, onConfirm: onChange });
    } else {
      setIsDialogOpen(true);
    }
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} hint={hint} error={error}>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={handlePress}
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.outline,
          },
        ]}
      >
        <AppText style={styles.value}>{valueText}</AppText>
        {!isLargeText && <Icon name={icon} color={colors.primary} />}
      </Touchable>
      {isDialogOpen && (
        <InlinePickerDialog
          title={label}
          pickerOptions={pickerOptions}
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1 },
});
