import { DoseFormScreen } from '../../screens/medications/DoseFormScreen';
import { MedicationDetailScreen } from '../../screens/medications/MedicationDetailScreen';
import { MedicationFormScreen } from '../../screens/medications/MedicationFormScreen';
import { MedicationUseFormScreen } from '../../screens/medications/MedicationUseFormScreen';
import { SupplyFormScreen } from '../../screens/medications/SupplyFormScreen';
import { DueDosesScreen } from '../../screens/today/DueDosesScreen';

export const MEDICATION_SCREENS = {
  DoseForm: DoseFormScreen,
  DueDoses: DueDosesScreen,
  MedicationDetail: MedicationDetailScreen,
  MedicationForm: MedicationFormScreen,
  MedicationUseForm: MedicationUseFormScreen,
  SupplyForm: SupplyFormScreen,
};
