import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { MedicationBadge } from './MedicationBadge';

export function NoMedications({ title, buttonVariant = 'tonal' }) {
  const navigation = useNavigation();
  const picture = (
    <View style={styles.badges}>
      {['inhaler', 'tablet', 'oxygen'].map(type => (
        <MedicationBadge key={type} type={type} size={56} />
      ))}
    </View>
  );
  return (
    <EmptyState
      picture={picture}
      title={title}
      message="Keep inhalers, tablets and oxygen in one list, with reminders."
    >
      <Button
        label="Add your first medication"
        icon="plus"
        variant={buttonVariant}
        onPress={() => navigation.navigate('MedicationForm')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: SPACING.md },
});
