/** Route names and their screens. */
import { BreatheScreen } from '../../screens/breathe/BreatheScreen';
import { LearnScreen } from '../../screens/learn/LearnScreen';
import { MedicationsScreen } from '../../screens/medications/MedicationsScreen';
import { MyCopdScreen } from '../../screens/myCopd/MyCopdScreen';
import { OnboardingLocationScreen } from '../../screens/onboarding/OnboardingLocationScreen';
import { OnboardingNameScreen } from '../../screens/onboarding/OnboardingNameScreen';
import { OnboardingRemindersScreen } from '../../screens/onboarding/OnboardingRemindersScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { RestoreBackupScreen } from '../../screens/settings/RestoreBackupScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import { APPOINTMENT_SCREENS } from './appointments';
import { BREATHING_RESCUE_SCREENS, BREATHING_SCREENS } from './breathing';
import { CHECK_IN_RESCUE_SCREENS, CHECK_IN_SCREENS } from './checkIns';
import { INHALER_SCREENS } from './inhalers';
import { LEARN_SCREENS } from './learn';
import { LOOKUP_SCREENS } from './lookups';
import { MEDICATION_SCREENS } from './medications';
import { SETTINGS_SCREENS } from './settings';
import { TRACKER_SCREENS } from './trackers';

export const TAB_SCREENS = {
  Today: TodayScreen,
  Medications: MedicationsScreen,
  Breathe: BreatheScreen,
  Learn: LearnScreen,
  MyCopd: MyCopdScreen,
};

/** These work before onboarding and without a database. */
export const RESCUE_SCREENS = {
  ...BREATHING_RESCUE_SCREENS,
  ...CHECK_IN_RESCUE_SCREENS,
};

export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  OnboardingName: OnboardingNameScreen,
  OnboardingLocation: OnboardingLocationScreen,
  OnboardingReminders: OnboardingRemindersScreen,
  RestoreBackup: RestoreBackupScreen,
  ...RESCUE_SCREENS,
};

export const MAIN_SCREENS = {
  ...RESCUE_SCREENS,
  ...APPOINTMENT_SCREENS,
  ...BREATHING_SCREENS,
  ...CHECK_IN_SCREENS,
  ...INHALER_SCREENS,
  ...LEARN_SCREENS,
  ...LOOKUP_SCREENS,
  ...MEDICATION_SCREENS,
  ...SETTINGS_SCREENS,
  ...TRACKER_SCREENS,
};
