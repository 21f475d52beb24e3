export const SYMPTOM_LABELS = {
  wheezing: 'Wheezing',
  cough: 'Cough',
  fatigue: 'Tired',
  breathlessness: 'Short of breath',
  chestTightness: 'Tight chest',
  fever: 'Fever',
  ankleSwelling: 'Swollen ankles',
  chestPain: 'Chest pain',
  confusion: 'Confusion',
  blueLips: 'Blue lips',
};

/** Follows the clinician reminder for every low SpO2 reading. */
export const LOW_SPO2_DETAIL =
  'If it stays low, or you have any emergency sign, call your emergency number.';
