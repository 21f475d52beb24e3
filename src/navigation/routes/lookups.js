export const LOOKUP_SCREENS = {};
