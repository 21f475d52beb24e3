/** Keyed by the CARE_FLAGS of domain/exacerbations. */
export const CARE_LABELS = {
  tookSteroids: 'Steroids',
  tookAntibiotics: 'Antibiotics',
  hadEmergencyVisit: 'Emergency visit',
  hadHospitalStay: 'Hospital stay',
};

export const EXACERBATION_DEFINITION =
  'A flare-up is when your breathing, cough or mucus gets worse than usual.';
