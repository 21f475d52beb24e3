import * as v from 'valibot';
import { actionPlanZonesSchema } from '../actionPlan';
import { otherPollutantsSchema } from '../airQuality';
import { storedQuestionsSchema } from '../appointments';
import { emergencyContactsSchema } from '../emergencyInfo';
import { ALL_WEEKDAYS } from '../medications';
import { symptomsSchema } from '../readings';
import { storedSupplySchema } from '../supply';

/** The contents of each JSON column, which SQLite's own constraints cannot check. */
export const JSON_COLUMN_SCHEMAS = {
  actionPlan: { zones: actionPlanZonesSchema },
  airReadings: { otherPollutants: otherPollutantsSchema },
  appointments: { questions: storedQuestionsSchema },
  emergencyInfo: { contacts: emergencyContactsSchema },
  medications: {
    times: v.array(v.pipe(v.string(), v.isoTime())),
    days: v.array(v.picklist(ALL_WEEKDAYS)),
    courseSteps: v.array(
      v.object({
        doseText: v.string(),
        dayCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
      }),
    ),
    supply: storedSupplySchema,
  },
  readings: { symptoms: symptomsSchema },
  unscheduledPrep: { questions: storedQuestionsSchema },
};
