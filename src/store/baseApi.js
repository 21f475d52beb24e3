import { createApi } from '@reduxjs/toolkit/query/react';
import { runOperation } from './runOperation';

const TAG_TYPES = [
  'ActionPlan',
  'AirReading',
  'Appointment',
  'Baseline',
  'BreathingSession',
  'CheckIn',
  'Dose',
  'EmergencyInfo',
  'Exacerbation',
  'FoodProduct',
  'Medication',
  'MedicationUse',
  'Permission',
  'Preferences',
  'Profile',
  'QuitState',
  'Reading',
  'Sputum',
  'TimeZone',
];

/** Reads and writes of local data. Each area adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: runOperation,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});
