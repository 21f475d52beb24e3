import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
} from 'react';

const InertContext = createContext(false);

/**
 * When it `isEnabled`, marks a screen as inert while another covers it. The change renders every
 * control again, so it waits until the covering screen has rendered.
 */
export function InertProvider({ isEnabled, children }) {
  const isCovered = !useIsFocused() && isEnabled;
  const [isInert, setIsInert] = useState(isCovered);

  useEffect(() => {
    if (!isCovered) {
      return undefined;
    }
    const callbackId = requestIdleCallback(() =>
      startTransition(() => setIsInert(true)),
    );
    return () => {
      cancelIdleCallback(callbackId);
      startTransition(() => setIsInert(false));
    };
  }, [isCovered]);

  return <InertContext value={isInert}>{children}</InertContext>;
}

/** Returns true when the caller must take no input or keyboard focus. */
export function useIsInert() {
  return useContext(InertContext);
}
