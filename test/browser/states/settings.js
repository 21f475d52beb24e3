const { readFileSync } = require('node:fs');
const { clickButton } = require('../preview');

const FRESH_INSTALL = { scenario: null, screen: 'Welcome' };
const BACKUP_BYTES = readFileSync(
  require.resolve('../../fixtures/released/backup-v1.json'),
);

function pressButtons(...names) {
  return async page => {
    for (const name of names) {
      await clickButton(page, name);
    }
  };
}

async function chooseFile(page, buffer, expectedText) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
  await page.getByText(expectedText).waitFor();
}

module.exports = [
  { name: 'onboarding-0-splash', query: { storage: 'stalled' } },
  { name: 'onboarding-1-welcome', query: FRESH_INSTALL },
  {
    name: 'onboarding-2-name',
    query: FRESH_INSTALL,
    prepare: pressButtons('I understand'),
  },
  {
    name: 'onboarding-3-location',
    query: { ...FRESH_INSTALL, location: 'denied' },
    prepare: pressButtons('I understand', 'Continue', 'Use my location'),
  },
  {
    name: 'onboarding-4-reminders',
    query: FRESH_INSTALL,
    prepare: pressButtons('I understand', 'Continue', 'Use my location'),
  },
  {
    name: 'recovery-database',
    query: { storage: 'unreadable', screen: 'Today' },
  },
  {
    name: 'settings-main',
    query: { screen: 'Settings' },
    prepare: page =>
      page.getByRole('switch', { name: 'Daily check-in reminder' }).click(),
  },
  { name: 'settings-name', query: { screen: 'NameForm' } },
  { name: 'settings-about', query: { screen: 'About' } },
  { name: 'settings-sources', query: { screen: 'Sources' } },
  {
    name: 'settings-delete',
    query: { screen: 'DeleteData' },
    prepare: page => page.getByRole('textbox').fill('delete'),
  },
  { name: 'settings-backup', query: { screen: 'SaveBackup' } },
  {
    name: 'settings-backup-shared',
    query: { screen: 'SaveBackup' },
    prepare: pressButtons('Save backup file'),
  },
  {
    name: 'settings-backup-unconfirmed',
    query: { screen: 'SaveBackup' },
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.services.sharing.shareFile = async () => 'unknown';
      });
      await clickButton(page, 'Save backup file');
      await page.getByText('Did you save').waitFor();
    },
  },
  { name: 'settings-restore', query: { screen: 'RestoreBackup' } },
  {
    name: 'settings-restore-refused',
    query: { screen: 'RestoreBackup' },
    prepare: page => chooseFile(page, Buffer.from('{}'), 'Nothing was changed'),
  },
  {
    name: 'settings-restore-checking',
    query: { screen: 'RestoreBackup' },
    async prepare(page) {
      await page.evaluate(() =>
        window.preview.services.databaseFile.setStatementListener(sql =>
          sql.includes('INSERT INTO readings')
            ? new Promise(() => {})
            : undefined,
        ),
      );
      await chooseFile(page, BACKUP_BYTES, 'Checking the file');
    },
  },
  {
    name: 'settings-restore-ready',
    query: { screen: 'RestoreBackup' },
    prepare: page => chooseFile(page, BACKUP_BYTES, 'Backup for'),
  },
  {
    name: 'settings-restore-running',
    query: { screen: 'RestoreBackup' },
    async prepare(page) {
      await chooseFile(page, BACKUP_BYTES, 'Backup for');
      await page.evaluate(() => {
        window.preview.services.databaseFile.replaceFile = () =>
          new Promise(() => {});
      });
      await pressButtons('Restore this backup', 'Replace')(page);
    },
  },
];
