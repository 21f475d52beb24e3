import { useEffect, useId } from 'react';
import { useServices } from '../context/ServicesContext';

/** Keeps the display on while the component is mounted and `isActive`. */
export function useKeepAwake(isActive) {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activateKeepAwake(tag);
    return () => {
      keepAwake.deactivateKeepAwake(tag);
    };
  }, [isActive, keepAwake, tag]);
}
