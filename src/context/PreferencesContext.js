import { createContext, useContext } from 'react';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { useGetPreferencesQuery } from '../store/preferencesApi';

const PreferencesContext = createContext(DEFAULT_PREFERENCES);

export function PreferencesProvider({ children }) {
  const { data: preferences = DEFAULT_PREFERENCES } = useGetPreferencesQuery();
  return (
    <PreferencesContext value={preferences}>{children}</PreferencesContext>
  );
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
