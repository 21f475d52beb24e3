export const APPOINTMENT_SCREENS = {};
