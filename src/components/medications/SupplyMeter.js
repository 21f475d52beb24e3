import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import {
  getUnitsLeft,
  isDiscardDateReached,
  isSupplyLow,
} from '../../domain/supply';
import { formatSupplyLeft } from '../../utils/formatMedication';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

export function SupplyMeter({ medication, today }) {
  const { colors, isCompact } = useAppTheme();
  const { supply } = medication;
  const isExpired = isDiscardDateReached(medication, today);
  const needsRefill = isExpired || isSupplyLow(medication, today);
  return (
    <View style={[styles.meter, !isCompact && styles.row]}>
      <ProgressBar
        progress={Math.min(
          1,
          getUnitsLeft(supply) / Math.max(1, supply.fullCount),
        )}
        color={needsRefill ? colors.warningGraphic : colors.primary}
        style={!isCompact && styles.inlineBar}
      />
      <AppText
        variant="secondaryStrong"
        color={needsRefill ? colors.warning : colors.primary}
      >
        {isExpired ? 'Time to discard' : formatSupplyLeft(medication)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs, marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  inlineBar: { flex: 1 },
});
