import { ActionPlanFormScreen } from '../../screens/myCopd/ActionPlanFormScreen';
import { ActionPlanScreen } from '../../screens/myCopd/ActionPlanScreen';
import { EmergencyInfoFormScreen } from '../../screens/myCopd/EmergencyInfoFormScreen';
import { EmergencySheetScreen } from '../../screens/myCopd/EmergencySheetScreen';
import { ExacerbationFormScreen } from '../../screens/myCopd/ExacerbationFormScreen';
import { ExacerbationsScreen } from '../../screens/myCopd/ExacerbationsScreen';
import { CheckInResultScreen } from '../../screens/today/CheckInResultScreen';
import { CheckInScreen } from '../../screens/today/CheckInScreen';
import { GetHelpScreen } from '../../screens/today/GetHelpScreen';

export const CHECK_IN_SCREENS = {
  ActionPlan: ActionPlanScreen,
  ActionPlanForm: ActionPlanFormScreen,
  CheckIn: CheckInScreen,
  CheckInResult: CheckInResultScreen,
  EmergencyInfoForm: EmergencyInfoFormScreen,
  EmergencySheet: EmergencySheetScreen,
  ExacerbationForm: ExacerbationFormScreen,
  Exacerbations: ExacerbationsScreen,
};
export const CHECK_IN_RESCUE_SCREENS = { GetHelp: GetHelpScreen };
