import { createContext, useContext } from 'react';

/** Holds the platform services that the entry point hands to App; see docs/architecture.md. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
