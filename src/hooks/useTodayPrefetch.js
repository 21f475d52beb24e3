import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { prefetchToday } from '../store/prefetchToday';

/**
 * Loads Today's records before Today mounts, so that it renders once and not after each query.
 * Returns true while it `isEnabled` and has not finished.
 */
export function useTodayPrefetch(isEnabled) {
  const dispatch = useDispatch();
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isEnabled) {
      dispatch(prefetchToday()).then(() => setIsFinished(true));
    }
  }, [dispatch, isEnabled]);
  return isEnabled && !isFinished;
}
