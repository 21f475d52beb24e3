import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { getAppointmentDate } from '../../domain/appointments';
import {
  formatAppointmentCountdown,
  formatAppointmentStart,
} from '../../utils/formatAppointment';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateBadge } from './DateBadge';

/** Who, when and where, with a button that opens the form. */
export function AppointmentCard({ appointment, today }) {
  const navigation = useNavigation();
  const { tones, isLargeText } = useAppTheme();
  const is24HourClock = useServices().clock.getIs24HourClock();
  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && (
          <DateBadge localDate={getAppointmentDate(appointment)} />
        )}
        <View style={styles.text}>
          <AppText variant="secondaryStrong" color={tones.violet.content}>
            {formatAppointmentCountdown(appointment, today)}
          </AppText>
          <AppText variant="subheading" isHeading>
            {appointment.clinicianName}
          </AppText>
          <AppText>
            {formatAppointmentStart(appointment, today, is24HourClock)}
          </AppText>
          {Boolean(appointment.location) && (
            <AppText variant="secondary">{appointment.location}</AppText>
          )}
        </View>
      </View>
      <Button
        label="Edit appointment"
        icon="pencil"
        variant="tonal"
        onPress={() =>
          navigation.navigate('AppointmentForm', {
            appointmentId: appointment.id,
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
