import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { SPUTUM_COLOR_LABELS } from '../../content/sputum';
import { useAppTheme } from '../../context/ThemeContext';
import { SPUTUM_COLORS } from '../../domain/sputum';
import { useHaptics } from '../../hooks/useHaptics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../forms/FieldFrame';
import { SputumSwatch } from './SputumSwatch';

const CHOICE_WIDTH_EM = 3.5;

function ColorChoice({ color, isSelected, onPress }) {
  const { colors, fonts, isCompact } = useAppTheme();
  const { fontSize } = fonts.secondaryStrong;
  const label = SPUTUM_COLOR_LABELS[color];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[
        styles.choice,
        isCompact && styles.wrappedChoice,
        {
          minWidth: fontSize * CHOICE_WIDTH_EM,
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outline,
        },
      ]}
    >
      <View>
        <SputumSwatch color={color} size={46} />
        {isSelected && (
          <View style={[styles.check, { backgroundColor: colors.onPrimary }]}>
            <Icon name="check-circle" size={22} color={colors.primary} />
          </View>
        )}
      </View>
      <AppText
        variant="secondaryStrong"
        color={isSelected ? colors.onPrimary : colors.text}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A single choice among labelled color swatches, side by side so that they can be compared. */
export function SputumColorField({ label, hint, value, onChange }) {
  const triggerHaptic = useHaptics();

  function handlePress(color) {
    triggerHaptic('selection');
    onChange(color);
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {SPUTUM_COLORS.map(color => (
          <ColorChoice
            key={color}
            color={color}
            isSelected={color === value}
            onPress={() => handlePress(color)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  wrappedChoice: { flexBasis: '30%' },
  check: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: RADIUS.pill,
  },
});
