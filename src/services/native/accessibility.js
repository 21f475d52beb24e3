import { AccessibilityInfo } from 'react-native';

export const accessibility = {
  watchReducedMotion(listener) {
    AccessibilityInfo.isReduceMotionEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      listener,
    );
    return () => subscription.remove();
  },
  // Without `queue`, VoiceOver drops a message that arrives while it reads the pressed control.
  announceMessage: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
};
