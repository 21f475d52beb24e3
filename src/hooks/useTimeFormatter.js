import { useServices } from '../context/ServicesContext';
import { formatTime } from '../utils/formatTime';

/** Returns a function that formats 'HH:mm' for the phone's 12-hour or 24-hour clock. */
export function useTimeFormatter() {
  const is24HourClock = useServices().clock.getIs24HourClock();
  return localTime => formatTime(localTime, is24HourClock);
}
