import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { IconButton } from '../../src/components/common/IconButton';
import { TextField } from '../../src/components/forms/TextField';
import { ThemeScope } from '../../src/context/ThemeContext';

const MODES = {
  date: {
    format: 'YYYY-MM-DD',
    prefix: '',
    wheels: [
      { unit: 'month', format: 'MMM' },
      { unit: 'day', format: 'D' },
      { unit: 'year', format: 'YYYY' },
    ],
  },
  time: {
    format: 'HH:mm',
    prefix: '2000-01-01T',
    wheels: [
      { unit: 'hour', format: 'h' },
      { unit: 'minute', format: 'mm' },
      { name: 'half day', unit: 'hour', unitCount: 12, format: 'A' },
    ],
  },
};

/** Stands in for the iOS wheels. `value` is a local date or a local time, as `mode` says. */
export function FakeInlinePicker({ mode, value, minDate, maxDate, onChange }) {
  const { format, prefix, wheels } = MODES[mode];
  const [text, setText] = useState(value);
  const selection = dayjs(prefix + value);
  const isSelectable = candidate =>
    dayjs(prefix + candidate).format(format) === candidate &&
    candidate >= (minDate ?? candidate) &&
    candidate <= (maxDate ?? candidate);

  function handleTextChange(newText) {
    setText(newText);
    if (isSelectable(newText)) {
      onChange(newText);
    }
  }

  function renderStepButton({ unit, name = unit, unitCount = 1 }, step) {
    const candidate = selection.add(step * unitCount, unit).format(format);
    return (
      <IconButton
        icon={step > 0 ? 'chevron-up' : 'chevron-down'}
        label={`${step > 0 ? 'Next' : 'Previous'} ${name}`}
        tone="green"
        isDisabled={!isSelectable(candidate)}
        onPress={() => handleTextChange(candidate)}
      />
    );
  }

  return (
    <ThemeScope maxTextScale={1}>
      <View style={styles.wheels}>
        {wheels.map(wheel => (
          <View key={wheel.format} style={styles.wheel}>
            {renderStepButton(wheel, 1)}
            <AppText variant="heading">
              {selection.format(wheel.format)}
            </AppText>
            {renderStepButton(wheel, -1)}
          </View>
        ))}
      </View>
      <TextField
        label="Or type it"
        unit={format}
        value={text}
        onChange={handleTextChange}
      />
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'space-evenly' },
  wheel: { alignItems: 'center', gap: 8 },
});
