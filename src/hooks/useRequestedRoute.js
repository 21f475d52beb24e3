import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Holds the route that the launcher shortcut asks for until it is opened. */
export function useRequestedRoute(onRequest) {
  const { launcher, clock } = useServices();
  const [requestedRoute, setRequestedRoute] = useState(null);

  useEffect(
    () =>
      launcher.watchRescueShortcut(() => {
        setRequestedRoute({
          name: 'RescueBreathing',
          params: { requestedAt: clock.getNow() },
        });
        onRequest();
      }),
    [launcher, clock, onRequest],
  );

  return {
    requestedRoute,
    clearRequestedRoute: useCallback(() => setRequestedRoute(null), []),
  };
}
