import { createDatabase } from '../../database/createDatabase';
import { accessibility } from './accessibility';
import { appState } from './appState';
import { backButton } from './backButton';
import { camera } from './camera';
import { createClock } from './createClock';
import { createConfig } from './createConfig';
import { createDateTimePicker } from './createDateTimePicker';
import { createLocation } from './createLocation';
import { createNetwork } from './createNetwork';
import { createSpeech } from './createSpeech';
import { databaseFile } from './databaseFile';
import { files } from './files';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { ids } from './ids';
import { keepAwake } from './keepAwake';
import { launcher } from './launcher';
import { links } from './links';
import { printer } from './printer';
import { createScheduler } from './scheduler/createScheduler';
import { settingsStorage } from './settingsStorage';
import { sharing } from './sharing';

/**
 * The `services` object of the phones. The fakes in test/fakes document each adapter's contract.
 * `onBackgroundReminderEvent(event)` resolves when its work is done; Android waits for it.
 */
export function createNativeServices({ onBackgroundReminderEvent }) {
  return {
    accessibility,
    appState,
    backButton,
    camera,
    clock: createClock(appState),
    config: createConfig(),
    database: createDatabase(databaseFile),
    dateTimePicker: createDateTimePicker(),
    files,
    Gradient,
    haptics,
    ids,
    keepAwake,
    launcher,
    links,
    location: createLocation(),
    network: createNetwork(),
    printer,
    scheduler: createScheduler({
      settingsStorage,
      onBackgroundEvent: onBackgroundReminderEvent,
    }),
    settingsStorage,
    sharing,
    speech: createSpeech(),
  };
}
