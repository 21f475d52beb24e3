import { BreathingPlayerScreen } from '../../screens/breathe/BreathingPlayerScreen';
import { RecoveryPositionsScreen } from '../../screens/breathe/RecoveryPositionsScreen';
import { RescueBreathingScreen } from '../../screens/breathe/RescueBreathingScreen';
import { SessionFormScreen } from '../../screens/breathe/SessionFormScreen';
import { TechniqueIntroScreen } from '../../screens/breathe/TechniqueIntroScreen';

export const BREATHING_SCREENS = {
  BreathingPlayer: BreathingPlayerScreen,
  RecoveryPositions: RecoveryPositionsScreen,
  SessionForm: SessionFormScreen,
  TechniqueIntro: TechniqueIntroScreen,
};
export const BREATHING_RESCUE_SCREENS = {
  RescueBreathing: RescueBreathingScreen,
};
