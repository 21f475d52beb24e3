import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { ListRow } from '../common/ListRow';
import { LogUseButton } from './LogUseButton';
import { MedicationBadge } from './MedicationBadge';

/** A medication's row, which opens its detail. An as-needed medication that `canLogUse` gets that button. */
export function MedicationRow({ medication, subtitle, canLogUse, children }) {
  const navigation = useNavigation();
  return (
    <View>
      <ListRow
        leading={
          <MedicationBadge
            type={medication.type}
            isRescue={medication.isRescue}
          />
        }
        title={medication.name}
        subtitle={subtitle}
        onPress={() =>
          navigation.navigate('MedicationDetail', {
            medicationId: medication.id,
          })
        }
      >
        {children}
      </ListRow>
      {canLogUse && (
        <View style={styles.action}>
          <LogUseButton medication={medication} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
