export const LEARN_SCREENS = {};
