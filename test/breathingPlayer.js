/** Helpers for the tests of the Breathing Player. */
import { screen } from '@testing-library/react-native';
import { listRecentBreathingSessions } from '../src/database/breathingRepository';
import { savePreferences } from '../src/services/preferences';
import { createTestServices } from './createTestServices';
import { advanceTimers, renderApp } from './renderApp';

/** Renders the player for `techniqueId` at the medium pace and `length`. */
export async function renderPlayer(techniqueId, length, serviceOptions) {
  const services = await createTestServices(serviceOptions);
  await savePreferences(services, {
    techniqueSettings: { [techniqueId]: { pace: 'medium', length } },
  });
  return renderApp({
    route: 'BreathingPlayer',
    params: { techniqueId },
    services,
  });
}

/** Advances one second at a time, because one `act` call merges all of its renders. */
export async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    await advanceTimers(1000);
  }
}

export function expectPhase(instruction, countText) {
  expect(screen.getByTestId('player-instruction')).toHaveTextContent(
    instruction,
  );
  expect(screen.getByTestId('player-count')).toHaveTextContent(countText);
}

export function listStoredSessions({ database }) {
  return listRecentBreathingSessions(database, 100);
}
