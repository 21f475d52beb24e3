export const INHALER_SCREENS = {};
