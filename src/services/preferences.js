import { DEFAULT_PREFERENCES } from '../domain/preferences';

/** Each preference has its own storage key, so concurrent changes never overwrite each other. */
export async function loadPreferences({ settingsStorage }) {
  const entries = await settingsStorage.getEntries(
    Object.keys(DEFAULT_PREFERENCES),
  );
  return Object.fromEntries(
    entries.map(([key, json]) => [
      key,
      json === null ? DEFAULT_PREFERENCES[key] : JSON.parse(json),
    ]),
  );
}

export function savePreferences({ settingsStorage }, changes) {
  return settingsStorage.setEntries(
    Object.entries(changes).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
