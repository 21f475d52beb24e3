import {
  getBaselineCheckpoint,
  listBaselineResets,
  listBaselineSamples,
  saveBaselineCheckpoint,
} from '../database/baselineRepository';
import {
  createBaselineCheckpoint,
  findBaselineChanges,
  WINDOW_START_OFFSET_DAYS,
} from '../domain/baseline';
import { addDays } from '../domain/dates';

// Days after the checkpoint are evaluated again on each read, so back-dated edits apply to them.
const CHECKPOINT_AGE_DAYS = 14;
const MIN_LOCAL_DATE = '0000-01-01';

async function loadHistory(database, { startDate, endDate }) {
  const checkpoint = await getBaselineCheckpoint(database, startDate);
  const range = {
    startDate: checkpoint
      ? addDays(checkpoint.localDate, -WINDOW_START_OFFSET_DAYS)
      : MIN_LOCAL_DATE,
    endDate,
  };
  const [samples, resets] = await Promise.all([
    listBaselineSamples(database, range),
    listBaselineResets(database, range),
  ]);
  return { checkpoint, samples, resets };
}

/** Lists `{ metric, localDate, value, baseline }` for each change in `range`, oldest first. */
export async function listBaselineChanges({ database }, range) {
  return findBaselineChanges(
    await loadHistory(database, range),
    range.startDate,
  );
}

/**
 * Lists the changes of `today` and advances the checkpoint, which carries a frozen baseline
 * forward so that a change of any duration needs only the last 30 days of records.
 */
export async function syncBaselineChanges({ database }, today) {
  const checkpointDate = addDays(today, -CHECKPOINT_AGE_DAYS);
  const history = await loadHistory(database, {
    startDate: checkpointDate,
    endDate: today,
  });
  const isCheckpointDue =
    history.checkpoint?.localDate !== checkpointDate &&
    history.samples.some(sample => sample.localDate < checkpointDate);
  if (isCheckpointDue) {
    // A failed write must not hide a change. The next call starts from the older checkpoint.
    await saveBaselineCheckpoint(
      database,
      createBaselineCheckpoint(history, checkpointDate),
    ).catch(() => {});
  }
  return findBaselineChanges(history, today);
}
