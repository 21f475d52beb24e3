import { v4 as createUuid } from 'uuid';
import { createDatabase } from '../../src/database/createDatabase';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeScheduler } from './createFakeScheduler';
import { createFakeSettingsStorage } from './createFakeSettingsStorage';
import {
  createFakeAccessibility,
  createFakeAppState,
  createFakeBackButton,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLauncher,
  createFakeLinks,
  createFakeSpeech,
} from './deviceFakes';
import { createDocumentFakes } from './documentFakes';
import { FakeGradient } from './FakeGradient';
import { FakeInlinePicker } from './FakeInlinePicker';
import { createFakeLocation, createFakeNetwork } from './lookupFakes';

/** The `services` object of the tests and the preview: a fake for each native adapter. */
export function createFakeServices({
  now,
  databaseFile,
  providerUrl,
  settingsStorage = createFakeSettingsStorage(),
  airNowApiKey = 'fake-key',
  notificationStatus,
  cameraStatus,
  locationStatus,
  isOnline,
  is24HourClock,
  isReducedMotion = false,
  isLaunchedByShortcut = false,
}) {
  const clock = createFakeClock(now, { is24HourClock });
  return {
    accessibility: createFakeAccessibility(isReducedMotion),
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    camera: createFakeCamera(cameraStatus),
    clock,
    config: {
      airNowApiKey,
      airNowBaseUrl: providerUrl,
      openFoodFactsBaseUrl: providerUrl,
      openFoodFactsContact: 'preview@example.com',
    },
    database: createDatabase(databaseFile),
    dateTimePicker: { InlinePicker: FakeInlinePicker },
    Gradient: FakeGradient,
    haptics: createFakeHaptics(),
    ids: { createId: () => createUuid() },
    keepAwake: createFakeKeepAwake(),
    launcher: createFakeLauncher(isLaunchedByShortcut),
    links: createFakeLinks(),
    location: createFakeLocation(locationStatus),
    network: createFakeNetwork(isOnline),
    scheduler: createFakeScheduler(clock, notificationStatus),
    settingsStorage,
    speech: createFakeSpeech(),
    ...createDocumentFakes(),

    databaseFile,
  };
}
