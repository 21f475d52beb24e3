/** Fakes of the small device services. In each, the members after the blank line are for tests. */
import { createEmitter } from './createEmitter';

export function createFakeAccessibility(isReducedMotion) {
  const announcements = [];
  return {
    /** Calls `listener` with the current value, and again on each change. */
    watchReducedMotion(listener) {
      listener(isReducedMotion);
      return () => {};
    },
    announceMessage: message => announcements.push(message),

    announcements,
  };
}

export function createFakeAppState() {
  const changes = createEmitter();
  let isActive = true;
  return {
    getIsActive: () => isActive,
    subscribeToChange: changes.addListener,

    setIsActive(value) {
      isActive = value;
      return changes.emitEvent();
    },
  };
}

export function createFakeBackButton() {
  const presses = createEmitter();
  return {
    /** While subscribed, Android's Back calls `listener` and does not close the screen. */
    subscribeToPress: presses.addListener,

    pressBack: presses.emitEvent,
  };
}

export function createFakeHaptics() {
  const patterns = [];
  return {
    triggerHaptic: pattern => patterns.push(pattern),

    patterns,
  };
}

export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activateKeepAwake: tag => activeTags.add(tag),
    deactivateKeepAwake: tag => activeTags.delete(tag),

    getIsAwake: () => activeTags.size > 0,
  };
}

export function createFakeLauncher(isLaunchedByShortcut) {
  const presses = createEmitter();
  return {
    /** Calls `listener` if the shortcut started the app, and again on each later use. */
    watchRescueShortcut(listener) {
      if (isLaunchedByShortcut) {
        listener();
      }
      return presses.addListener(listener);
    },

    pressRescueShortcut: presses.emitEvent,
  };
}

export function createFakeLinks() {
  const openedUrls = [];
  return {
    openUrl: async url => openedUrls.push(url),
    openAppSettings: async () => openedUrls.push('app-settings:'),

    openedUrls,
  };
}

export function createFakeSpeech() {
  const utterances = [];
  let activeUtterance = null;
  return {
    /** Replaces the current utterance. `onFinish` runs at its end or on an error, not on a stop. */
    speakText(text, { rate, onFinish }) {
      activeUtterance = { onFinish };
      utterances.push({ text, rate });
    },
    stopSpeech() {
      activeUtterance = null;
    },

    utterances,
    getIsSpeaking: () => activeUtterance !== null,
    finishSpeech: () => activeUtterance.onFinish?.(),
  };
}
