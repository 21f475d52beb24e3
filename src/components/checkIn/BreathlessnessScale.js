import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { FONT_FAMILIES } from '../../config/typography';
import { useAppTheme } from '../../context/ThemeContext';
import { useHaptics } from '../../hooks/useHaptics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Grid } from '../common/Grid';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';

function ScaleKey({ option, isSelected, onPress }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${option.value}, ${option.label}`}
      onPress={onPress}
      style={[
        styles.key,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outline,
        },
      ]}
    >
      <AppText
        variant="heading"
        color={isSelected ? colors.onPrimary : colors.text}
        style={styles.keyLabel}
      >
        {option.value}
      </AppText>
    </Touchable>
  );
}

/** A keypad of 0 to 10 under a readout of the selected value and its meaning. */
export function BreathlessnessScale({ label, options, value, onChange }) {
  const { colors, fonts, isLargeText } = useAppTheme();
  const triggerHaptic = useHaptics();
  const selectedOption = options.find(option => option.value === value);
  const legend = (
    <AppText variant="secondary">0 is none, 10 is the worst</AppText>
  );

  function handlePress(pressedValue) {
    triggerHaptic('selection');
    onChange(pressedValue);
  }

  return (
    <>
      {isLargeText ? (
        legend
      ) : (
        <Card style={styles.readout}>
          <View style={[styles.value, { minHeight: fonts.display.lineHeight }]}>
            {selectedOption ? (
              <AppText variant="display" color={colors.primary}>
                {value}
              </AppText>
            ) : (
              <IconBadge icon="weather-windy" />
            )}
          </View>
          <View style={styles.meaning}>
            <AppText variant="bodyStrong">
              {selectedOption?.label ?? 'Choose a number'}
            </AppText>
            {legend}
          </View>
        </Card>
      )}
      <View role="radiogroup" aria-label={label}>
        <Grid columnCount={4} largeTextColumnCount={3}>
          {options.map(option => (
            <ScaleKey
              key={option.value}
              option={option}
              isSelected={option === selectedOption}
              onPress={() => handlePress(option.value)}
            />
          ))}
          {/* The twelfth cell keeps the keys of the last row as wide as the others. */}
          <View />
        </Grid>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  value: { minWidth: 56, alignItems: 'center', justifyContent: 'center' },
  meaning: { flex: 1 },
  key: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  keyLabel: { fontFamily: FONT_FAMILIES.bold },
});
