import { getCheckIn, replaceCheckIns } from '../database/checkInRepository';
import { calculateCheckInZone, getPeakZone } from '../domain/checkIns';

/**
 * Stores the one check-in of `localDate`. It replaces that day's check-in and, when an edit moves
 * a check-in, the one of `originalDate`. Their `peakZone` carries over unless `isCorrection`.
 */
export function saveCheckIn(
  { database, ids },
  { localDate, originalDate = localDate, isCorrection, ...answers },
) {
  return database.runTransaction(async transaction => {
    const localDates = [...new Set([originalDate, localDate])];
    const storedCheckIns = await Promise.all(
      localDates.map(date => getCheckIn(transaction, date)),
    );
    const replacedCheckIns = storedCheckIns.filter(Boolean);
    const earlierZones = replacedCheckIns.map(({ peakZone }) => peakZone);
    const zone = calculateCheckInZone(answers);
    const checkIn = {
      id: replacedCheckIns[0]?.id ?? ids.createId(),
      localDate,
      ...answers,
      zone,
      peakZone: isCorrection ? zone : getPeakZone([zone, ...earlierZones]),
    };
    await replaceCheckIns(transaction, { localDates, checkIns: [checkIn] });
    return { checkIn, replacedCheckIns };
  });
}
