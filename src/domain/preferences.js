import * as v from 'valibot';
import { techniqueSettingsSchema } from './techniqueSettings';

export const TEXT_SCALES = [0.9, 1, 1.15, 1.3];
export const THEME_MODES = ['system', 'light', 'dark'];
export const SPEECH_RATES = [0.7, 0.9, 1.1];

/** Settings and flags of this phone. A key that is not stored has its default value. */
export const DEFAULT_PREFERENCES = {
  textScale: 1,
  themeMode: 'system',
  speechRate: 0.9,
  hapticsEnabled: true,
  showMedicationNames: false,
  checkInReminderTime: null,
  dismissedTipIds: [],
  spokenCuesEnabled: false,
  techniqueSettings: {},
  lastBackupAt: null,
};

export const preferencesSchema = v.object({
  textScale: v.picklist(TEXT_SCALES),
  themeMode: v.picklist(THEME_MODES),
  speechRate: v.picklist(SPEECH_RATES),
  hapticsEnabled: v.boolean(),
  showMedicationNames: v.boolean(),
  checkInReminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  dismissedTipIds: v.array(v.string()),
  spokenCuesEnabled: v.boolean(),
  techniqueSettings: techniqueSettingsSchema,
  lastBackupAt: v.nullable(v.number()),
});
