import { APPOINTMENT_SCHEMA } from './appointments';
import { BREATHING_SCHEMA } from './breathing';
import { CHECK_IN_SCHEMA } from './checkIns';
import { LOOKUP_SCHEMA } from './lookups';
import { MEDICATION_SCHEMA } from './medications';
import { PROFILE_SCHEMA } from './profile';
import { TRACKER_SCHEMA } from './trackers';

export const INITIAL_SCHEMA = [
  ...PROFILE_SCHEMA,
  ...MEDICATION_SCHEMA,
  ...CHECK_IN_SCHEMA,
  ...TRACKER_SCHEMA,
  ...APPOINTMENT_SCHEMA,
  ...BREATHING_SCHEMA,
  ...LOOKUP_SCHEMA,
];
