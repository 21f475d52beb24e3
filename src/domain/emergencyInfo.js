import * as v from 'valibot';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from './fieldSchemas';
import { phoneNumberSchema } from './phoneNumbers';

export const MAX_CONTACT_COUNT = 4;
const MAX_FACT_LENGTH = 300;

/** The stored value of emergencyInfo.contacts. */
export const emergencyContactsSchema = v.pipe(
  v.array(
    v.object({
      name: createRequiredTextSchema('Enter a name for this contact.'),
      phone: phoneNumberSchema,
    }),
  ),
  v.maxLength(MAX_CONTACT_COUNT),
);

export const emergencyInfoFormSchema = v.object({
  fullName: createOptionalTextSchema(MAX_NAME_LENGTH),
  allergies: createOptionalTextSchema(MAX_FACT_LENGTH),
  oxygenPrescription: createOptionalTextSchema(MAX_FACT_LENGTH),
  contacts: emergencyContactsSchema,
});

/** `emergencyInfo` is null until the user saves the form. */
export function getEmergencyInfoFormValues(emergencyInfo) {
  return {
    fullName: emergencyInfo?.fullName ?? '',
    allergies: emergencyInfo?.allergies ?? '',
    oxygenPrescription: emergencyInfo?.oxygenPrescription ?? '',
    contacts: emergencyInfo?.contacts ?? [],
  };
}
