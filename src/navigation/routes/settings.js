import { AboutScreen } from '../../screens/settings/AboutScreen';
import { DeleteDataScreen } from '../../screens/settings/DeleteDataScreen';
import { NameFormScreen } from '../../screens/settings/NameFormScreen';
import { RestoreBackupScreen } from '../../screens/settings/RestoreBackupScreen';
import { SaveBackupScreen } from '../../screens/settings/SaveBackupScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SourcesScreen } from '../../screens/settings/SourcesScreen';

export const SETTINGS_SCREENS = {
  About: AboutScreen,
  DeleteData: DeleteDataScreen,
  NameForm: NameFormScreen,
  RestoreBackup: RestoreBackupScreen,
  SaveBackup: SaveBackupScreen,
  Settings: SettingsScreen,
  Sources: SourcesScreen,
};
