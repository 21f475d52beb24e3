import { rebuildReminders } from './reminders/rebuildReminders';

export async function deleteAllData(services) {
  await services.files.clearCachedFiles();
  await services.settingsStorage.clearEntries();
  await services.database.deleteFile();
  // Rebuilds run in order, so an earlier one cannot schedule anything after this one.
  await rebuildReminders(services);
  await services.scheduler.cancelAllReminders();
}
