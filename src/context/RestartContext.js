import { createContext, useContext } from 'react';

export const RestartContext = createContext(null);

/** Returns `restartApp(message)`, which drops every cache and screen, then shows `message`. */
export function useRestartApp() {
  return useContext(RestartContext);
}
