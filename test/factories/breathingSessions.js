import { getInstant } from '../../src/domain/dates';

/** A completed two-minute pursed-lip session that starts at 'YYYY-MM-DDTHH:mm'. */
export function buildBreathingSession(localDateTime, overrides) {
  const [localDate, localTime] = localDateTime.split('T');
  return {
    id: localDateTime,
    technique: 'pursedLip',
    isRescue: false,
    startedAt: getInstant(localDate, localTime),
    localDate,
    localTime,
    durationSeconds: 120,
    cycles: 20,
    completed: true,
    ...overrides,
  };
}
