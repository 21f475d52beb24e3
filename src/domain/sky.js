const SUNRISE_START_HOUR = 5;
const DAY_START_HOUR = 11;
const NIGHT_START_HOUR = 18;

/** Returns 'sunrise', 'day' or 'night' for the local time of `now`. */
export function getSkyPhase(now) {
  const hour = new Date(now).getHours();
  if (hour < SUNRISE_START_HOUR || hour >= NIGHT_START_HOUR) {
    return 'night';
  }
  return hour < DAY_START_HOUR ? 'sunrise' : 'day';
}
