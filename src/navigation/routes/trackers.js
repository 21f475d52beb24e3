export const TRACKER_SCREENS = {};
