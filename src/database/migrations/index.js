import { INITIAL_SCHEMA } from './001-initial';

/**
 * Entry N holds the statements that produce schema version N + 1. A released migration never
 * changes: add the next one, and freeze its fixture in test/fixtures/released/.
 */
export const MIGRATIONS = [INITIAL_SCHEMA];
