import { insertDoses } from '../../src/database/doseRepository';
import { upsertMedication } from '../../src/database/medicationRepository';
import { addDays, getInstant, MINUTE_MS } from '../../src/domain/dates';
import { planDoses } from '../../src/domain/doseSchedule';
import { isDoseOpen } from '../../src/domain/doseStatus';
import {
  buildMedication,
  buildSupply,
  CONTINUOUS_OXYGEN,
  FULL_REGIMEN,
  RESCUE_INHALER,
} from '../../test/factories/medications';
import { insertUses } from './bulkInserts';
import { pickSample } from './sampleDays';

const PAST_DOSE_STATUSES = [
  'due',
  'due',
  'skipped',
  ...Array(37).fill('taken'),
];
const DELAYS_MINUTES = [2, 5, 9, 14, 25];
const RESCUE_TIMES_BY_SEVERITY = [
  ['14:20'],
  ['06:40', '15:10'],
  ['03:30', '09:15', '13:40', '19:05'],
];

function listTypicalRegimen(today) {
  return [
    {
      name: 'Symbicort',
      type: 'inhaler',
      device: 'meteredDoseSpacer',
      doseText: '2 puffs',
      times: ['08:00', '20:00'],
      notes: 'Rinse my mouth after.',
      supply: buildSupply({ count: 26 }),
    },
    {
      name: 'Spiriva',
      type: 'inhaler',
      device: 'softMist',
      doseText: '2 puffs',
      supply: buildSupply({ count: 44, fullCount: 60 }),
    },
    {
      ...RESCUE_INHALER,
      supply: buildSupply({
        count: 132,
        fullCount: 200,
        lowCount: 40,
        discardDate: addDays(today, 200),
      }),
    },
    { name: 'Roflumilast', doseText: '500 mcg', times: ['12:30'] },
    {
      name: 'Prednisone',
      doseText: '',
      times: ['09:00'],
      startDate: addDays(today, -23),
      endDate: addDays(today, -18),
      courseSteps: [
        { doseText: '40 mg', dayCount: 3 },
        { doseText: '20 mg', dayCount: 3 },
      ],
    },
    CONTINUOUS_OXYGEN,
  ];
}

function recordSampleDose(dose, { now, today }) {
  const seed = dose.scheduledAt / MINUTE_MS + dose.medicationName.length;
  const status =
    dose.localDate === today ? 'taken' : pickSample(PAST_DOSE_STATUSES, seed);
  if (isDoseOpen(dose, now) || status === 'due') {
    return dose;
  }
  return {
    ...dose,
    status,
    actedAt:
      dose.scheduledAt + pickSample(DELAYS_MINUTES, seed + 1) * MINUTE_MS,
  };
}

function listSampleUses({ id, name, doseText }, { createId, now, days }) {
  return days
    .flatMap(({ localDate, severity }) =>
      RESCUE_TIMES_BY_SEVERITY[severity].map(localTime => ({
        id: createId(),
        medicationId: id,
        takenAt: getInstant(localDate, localTime),
        localDate,
        localTime,
        medicationName: name,
        doseText,
        isRescue: true,
        supplyUnits: 0,
      })),
    )
    .filter(use => use.takenAt <= now);
}

/** `typical` has six medications; the scenarios named for their length have the full regimen. */
export async function seedMedications(context) {
  const { database, createId, scenario, today, days } = context;
  const range = { startDate: days[0].localDate, endDate: today };
  for (const fields of scenario === 'typical'
    ? listTypicalRegimen(today)
    : FULL_REGIMEN) {
    const medication = buildMedication({
      ...fields,
      id: createId(),
      createdAt: getInstant(range.startDate),
      storedThroughDate: addDays(range.startDate, -1),
    });
    await upsertMedication(database, {
      ...medication,
      storedThroughDate: today,
    });
    await insertDoses(
      database,
      planDoses(medication, range).map(dose => recordSampleDose(dose, context)),
    );
    if (medication.isRescue) {
      await insertUses(database, listSampleUses(medication, context));
    }
  }
}
