/** The fixed signs on Get Help. */
export const EMERGENCY_GUIDE = {
  title: 'Emergency signs',
  signs: [
    'Struggling to breathe or talk',
    'Blue or gray lips or nails',
    'Chest pain or a very fast heartbeat',
    'Confused, very sleepy or slurring words',
    'Coughing up blood',
    'Rescue medicine is not helping',
  ],
  sourceIds: ['NHLBI1', 'ACEP', 'NJH2'],
  statementsToVerify: [],
};

/** Leads the emergency sheet, for a person who cannot speak. */
export const EMERGENCY_STATEMENT = 'I have COPD and I am short of breath.';

/** Stands for a blank field. "None" would tell a paramedic something that the user never said. */
export const BLANK_FIELD_TEXT = 'Not filled in';

/** The emergency sheet's text fields, in display order. */
export const EMERGENCY_FACT_LABELS = {
  name: 'Name',
  allergies: 'Allergies',
  oxygenPrescription: 'Prescribed oxygen',
};
