import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Follows the system setting. Components read it from the theme, as `isReducedMotion`. */
export function useReducedMotion() {
  const { accessibility } = useServices();
  const [isReducedMotion, setIsReducedMotion] = useState(false);
  useEffect(
    () => accessibility.watchReducedMotion(setIsReducedMotion),
    [accessibility],
  );
  return isReducedMotion;
}
