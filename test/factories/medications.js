import { ALL_WEEKDAYS } from '../../src/domain/medications';
import { addMedication } from '../../src/services/medications';

/** The form's output for a daily 08:00 tablet, with `overrides`. */
function buildMedicationFields(overrides) {
  return {
    name: 'Prednisone',
    type: 'tablet',
    device: null,
    doseText: '10 mg',
    scheduleKind: 'scheduled',
    times: ['08:00'],
    days: ALL_WEEKDAYS,
    startDate: null,
    endDate: null,
    courseSteps: [],
    isRescue: false,
    reminderOn: true,
    notes: null,
    ...overrides,
  };
}

/** A stored medication with no stored doses after 2027-03-01. */
export function buildMedication(overrides) {
  return {
    id: 'medication-1',
    supply: null,
    createdAt: 0,
    pausedAt: null,
    archived: false,
    storedThroughDate: '2027-03-01',
    ...buildMedicationFields(overrides),
  };
}

export function buildSupply(overrides) {
  return {
    unit: 'puff',
    count: 120,
    fullCount: 120,
    countedAt: 0,
    unitsPerDose: 2,
    lowCount: null,
    discardDate: null,
    reminderAt: null,
    ...overrides,
  };
}

export const RESCUE_INHALER = {
  name: 'Albuterol',
  type: 'inhaler',
  device: 'meteredDose',
  doseText: '2 puffs',
  scheduleKind: 'asNeeded',
  times: [],
  days: [],
  isRescue: true,
};
export const CONTINUOUS_OXYGEN = {
  name: 'Home oxygen',
  type: 'oxygen',
  doseText: '2 L/min',
  scheduleKind: 'continuous',
  times: [],
  days: [],
};

/** 13 doses a day at 6 times, a rescue inhaler and continuous oxygen. */
export const FULL_REGIMEN = [
  { name: 'Trelegy', type: 'inhaler', device: 'ellipta', doseText: '1 puff' },
  {
    name: 'Levalbuterol',
    type: 'nebulizer',
    doseText: '1 vial',
    times: ['08:00', '12:00', '16:00', '20:00'],
  },
  { name: 'Aspirin', doseText: '81 mg' },
  { name: 'Furosemide', doseText: '20 mg' },
  { name: 'Lisinopril', doseText: '10 mg' },
  { name: 'Roflumilast', doseText: '500 mcg' },
  { name: 'Vitamin D', doseText: '1 tablet' },
  { name: 'Methylprednisolone', doseText: '4 mg', times: ['18:00'] },
  { name: 'Atorvastatin', doseText: '20 mg', times: ['22:30'] },
  { name: 'Montelukast', doseText: '10 mg', times: ['22:30'] },
  RESCUE_INHALER,
  CONTINUOUS_OXYGEN,
];

/** Adds a medication at the clock's time and resolves to its id. */
export function addTestMedication(services, overrides) {
  return addMedication(services, buildMedicationFields(overrides));
}

export async function addFullRegimen(services) {
  for (const overrides of FULL_REGIMEN) {
    await addTestMedication(services, overrides);
  }
}
