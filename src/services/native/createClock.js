import { getCalendars } from 'expo-localization';
import { subscribeToMinuteTick } from '../../utils/subscribeToMinuteTick';

const getNow = () => Date.now();
const readIs24HourClock = () => getCalendars()[0].uses24hourClock;

/** Renders read the hour format, so it is cached until the next `appState` change. */
export function createClock(appState) {
  let is24HourClock = readIs24HourClock();
  appState.subscribeToChange(() => {
    is24HourClock = readIs24HourClock();
  });

  return {
    getNow,
    getTimeZone: () => getCalendars()[0].timeZone,
    getIs24HourClock: () => is24HourClock,
    subscribeToMinuteTick: listener => subscribeToMinuteTick(getNow, listener),
  };
}
