import { getLocalDate, getTrailingRange } from '../domain/dates';
import { airQualityApi } from './airQualityApi';
import { baselineApi } from './baselineApi';
import { checkInApi } from './checkInApi';
import { doseApi } from './doseApi';
import { medicationApi } from './medicationApi';
import { medicationUseApi } from './medicationUseApi';
import { quitApi } from './quitApi';
import { readingApi } from './readingApi';
import { sputumApi } from './sputumApi';

/** Lists `[endpoint, argument]` for Today's database queries that depend on no other result. */
function listTodayQueries(today) {
  const todayRange = getTrailingRange(today, 1);
  return [
    [airQualityApi.endpoints.getLatestAirReading],
    [baselineApi.endpoints.listTodayBaselineChanges, today],
    [checkInApi.endpoints.getCheckIn, today],
    [doseApi.endpoints.listDoses, getTrailingRange(today, 2)],
    [doseApi.endpoints.getTimeZoneState],
    [medicationApi.endpoints.listMedications],
    [medicationUseApi.endpoints.listUses, todayRange],
    [quitApi.endpoints.getQuitState],
    [readingApi.endpoints.listReadings, todayRange],
    [sputumApi.endpoints.listSputumEntries, todayRange],
  ];
}

/** Returns a thunk that caches Today's queries. It resolves when each has succeeded or failed. */
export function prefetchToday() {
  return (dispatch, getState, { clock }) =>
    Promise.all(
      listTodayQueries(getLocalDate(clock.getNow())).map(
        ([endpoint, argument]) =>
          dispatch(endpoint.initiate(argument, { subscribe: false })),
      ),
    );
}
