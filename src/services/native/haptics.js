import { trigger } from 'react-native-haptic-feedback';

// One pulse starts an inhale and two start an exhale, so the pacer can be followed by touch alone.
const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  inhale: 'impactHeavy',
  exhale: 'notificationSuccess',
};

export const haptics = {
  triggerHaptic: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
