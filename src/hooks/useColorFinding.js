import { skipToken } from '@reduxjs/toolkit/query/react';
import { getColorFinding } from '../domain/sputum';
import { useGetPrecedingColorRunQuery } from '../store/sputumApi';
import { formatColorFinding } from '../utils/formatSputum';
import { useToday } from './useNow';

/**
 * Returns the title of the clinician reminder that a sputum entry's color calls for, or null.
 * @param entry `{ id, takenAt, color }`, with a null `id` before it is saved; or null
 */
export function useColorFinding(entry) {
  const today = useToday();
  const { currentData: precedingRun } = useGetPrecedingColorRunQuery(
    entry ? { id: entry.id, takenAt: entry.takenAt } : skipToken,
  );
  if (!entry?.color || precedingRun === undefined) {
    return null;
  }
  const finding = getColorFinding(entry.color, precedingRun);
  return finding && formatColorFinding(finding, today);
}
