/** The messages that the reading form shows for its current values, before Save. */
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { LOW_SPO2_DETAIL } from '../../content/symptoms';
import {
  isLowSpo2,
  listClinicianSymptoms,
  listEmergencySymptoms,
  LOW_SPO2_THRESHOLD,
  spo2Schema,
} from '../../domain/readings';
import { formatSymptoms } from '../../utils/formatReading';
import { ClinicianReminder } from '../common/ClinicianReminder';
import { EmergencyNotice } from '../help/EmergencyNotice';
import { ScrollTarget } from './ScrollTarget';

export function LowSpo2Notice() {
  const { success, output: spo2 } = v.safeParse(
    spo2Schema,
    useWatch({ name: 'spo2' }),
  );
  if (!success || !isLowSpo2(spo2)) {
    return null;
  }
  return (
    <ClinicianReminder
      title={`This reading is below ${LOW_SPO2_THRESHOLD}%`}
      detail={LOW_SPO2_DETAIL}
      isAlert
    />
  );
}

/** The emergency message replaces the clinician reminder, so that it stands alone. */
export function SymptomNotice() {
  const symptoms = useWatch({ name: 'symptoms' });
  const emergencyText = formatSymptoms(listEmergencySymptoms(symptoms));
  const reminderText = formatSymptoms(listClinicianSymptoms(symptoms));
  if (emergencyText) {
    return (
      <ScrollTarget key="emergency">
        <EmergencyNotice title={`You noted ${emergencyText}`} />
      </ScrollTarget>
    );
  }
  if (reminderText) {
    return (
      <ScrollTarget key="reminder">
        <ClinicianReminder title={`You noted ${reminderText}`} isAlert />
      </ScrollTarget>
    );
  }
  return null;
}
