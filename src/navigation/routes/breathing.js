export const BREATHING_SCREENS = {};
export const BREATHING_RESCUE_SCREENS = {};
