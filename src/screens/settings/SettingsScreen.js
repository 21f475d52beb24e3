import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { ReminderSettings } from '../../components/settings/ReminderSettings';
import { usePreferences } from '../../context/PreferencesContext';
import { getLocalDate } from '../../domain/dates';
import { useRecordAction } from '../../hooks/useRecordAction';
import { useSavePreferencesMutation } from '../../store/preferencesApi';
import { useGetProfileQuery } from '../../store/profileApi';
import { formatFullDate } from '../../utils/formatDate';

const LISTEN_TEXT =
  'This is how fast I speak. Here you can change the text size, the theme and your reminders, and save a backup of your records.';

function formatLocation({ useLocation, zip }) {
  if (useLocation) {
    return "Uses your phone's location";
  }
  return zip ? `ZIP code ${zip}` : 'Not set';
}

export function SettingsScreen({ navigation }) {
  const profileQuery = useGetProfileQuery();
  const { lastBackupAt } = usePreferences();
  const [savePreferences] = useSavePreferencesMutation();
  const recordAction = useRecordAction();
  const createLinkHandler = routeName => () => navigation.navigate(routeName);
  const lastBackupText = lastBackupAt
    ? `Last backup: ${formatFullDate(getLocalDate(lastBackupAt))}`
    : 'No backup yet';

  function handleShowTips() {
    recordAction({
      write: () => savePreferences({ dismissedTipIds: [] }).unwrap(),
      message: 'Tips will show again.',
    });
  }

  return (
    <Screen title="Settings" listenText={LISTEN_TEXT}>
      <DisplaySettings />
      <QueryView query={profileQuery}>
        {profile => (
          <>
            <ReminderSettings remindersEnabled={profile.remindersEnabled} />
            <SectionHeader title="About you" />
            <ListCard>
              <ListRow
                icon="account-outline"
                title="Name"
                subtitle={profile.displayName ?? 'Not set'}
                onPress={createLinkHandler('NameForm')}
              />
              <ListRow
                icon="map-marker-outline"
                tone="blue"
                title="ZIP and location"
                subtitle={formatLocation(profile)}
                onPress={createLinkHandler('AirLocation')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
      <SectionHeader title="Your records" />
      <ListCard>
        <ListRow
          icon="file-document-outline"
          tone="violet"
          title="Export PDF"
          subtitle="Your last 30 days"
          onPress={createLinkHandler('SummaryPreview')}
        />
        <ListRow
          icon="content-save-outline"
          title="Save a backup"
          subtitle={lastBackupText}
          onPress={createLinkHandler('SaveBackup')}
        />
        <ListRow
          icon="backup-restore"
          tone="blue"
          title="Restore a backup"
          onPress={createLinkHandler('RestoreBackup')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="red"
          title="Delete all data"
          onPress={createLinkHandler('DeleteData')}
        />
      </ListCard>
      <SectionHeader title="Meadowlark" />
      <ListCard>
        <ListRow
          icon="lightbulb-on-outline"
          tone="amber"
          title="Show tips again"
          trailing={false}
          onPress={handleShowTips}
        />
        <ListRow
          icon="information-outline"
          title="About"
          subtitle="Privacy, sources and credits"
          onPress={createLinkHandler('About')}
        />
      </ListCard>
    </Screen>
  );
}
