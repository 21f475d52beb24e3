import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns false while the phone is known to have no connection. */
export function useIsOnline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribeToChange, network.getIsOnline);
}
