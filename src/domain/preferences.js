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
