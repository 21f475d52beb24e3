import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns false while the app is in the background. */
export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribeToChange, appState.getIsActive);
}
