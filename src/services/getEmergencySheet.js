import { getActionPlan } from '../database/actionPlanRepository';
import { getEmergencyInfo } from '../database/emergencyInfoRepository';
import { listMedications } from '../database/medicationRepository';
import { getProfile } from '../database/profileRepository';
import { getLocalDate } from '../domain/dates';
import { getDoseText, isMedicationCurrent } from '../domain/medications';
import { formatFullDate } from '../utils/formatDate';
import { formatSchedule } from '../utils/formatMedication';

// A printed sheet is read on a later day, so a course has its end date and not "day 2 of 5".
function formatDirections(medication, today, is24HourClock) {
  return [
    getDoseText(medication, today),
    formatSchedule(medication, is24HourClock),
    medication.isRescue && 'For rescue',
    medication.courseSteps.length > 1 && 'Dose changes in steps',
    medication.endDate && `Until ${formatFullDate(medication.endDate)}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/**
 * Collects the facts that the screen and the PDF both show. The medications are those of `today`.
 * `updatedDate` is the last edit of the plan or the emergency info, or null.
 */
export async function getEmergencySheet({ database, clock }, today) {
  const [profile, plan, info, allMedications] = await Promise.all([
    getProfile(database),
    getActionPlan(database),
    getEmergencyInfo(database),
    listMedications(database),
  ]);
  const medications = allMedications.filter(medication =>
    isMedicationCurrent(medication, today),
  );
  const clinicianContacts = plan?.clinicianPhone
    ? [{ name: 'My clinician', phone: plan.clinicianPhone }]
    : [];
  const updateInstants = [plan?.updatedAt, info?.updatedAt].filter(Boolean);
  return {
    name: info?.fullName ?? profile.displayName,
    allergies: info?.allergies ?? null,
    oxygenPrescription: info?.oxygenPrescription ?? null,
    contacts: [...(info?.contacts ?? []), ...clinicianContacts],
    medications: medications.map(medication => ({
      name: medication.name,
      directions: formatDirections(medication, today, clock.getIs24HourClock()),
    })),
    plan,
    localDate: today,
    updatedDate:
      updateInstants.length > 0
        ? getLocalDate(Math.max(...updateInstants))
        : null,
  };
}
