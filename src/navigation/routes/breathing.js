import { BreathingPlayerScreen } from '../../screens/breathe/BreathingPlayerScreen';
import { RescueBreathingScreen } from '../../screens/breathe/RescueBreathingScreen';

export const BREATHING_SCREENS = { BreathingPlayer: BreathingPlayerScreen };
export const BREATHING_RESCUE_SCREENS = {
  RescueBreathing: RescueBreathingScreen,
};
