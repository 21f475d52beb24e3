import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/forms/TextField';
import { useRestartApp } from '../../context/RestartContext';
import { useServices } from '../../context/ServicesContext';
import { deleteAllData } from '../../services/deleteAllData';

const CONFIRMATION_WORD = 'DELETE';
const WARNING =
  'This erases your medications, entries, action plan and settings from this phone, and stops all reminders. Copies that you shared are not erased.';

export function DeleteDataScreen({ navigation }) {
  const services = useServices();
  const restartApp = useRestartApp();
  const [typedText, setTypedText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const typedWord = typedText.trim();

  async function handleDelete() {
    setIsDeleting(true);
    try {
      await deleteAllData(services);
      restartApp('All your data was deleted.');
    } catch {
      restartApp('Not everything could be deleted. Please try again.');
    }
  }

  return (
    <Screen
      title="Delete all data"
      listenText={`This cannot be undone. ${WARNING}`}
      footer={
        <Button
          label="Delete everything"
          variant="danger"
          isDisabled={isDeleting || typedWord !== CONFIRMATION_WORD}
          onPress={handleDelete}
        />
      }
    >
      <Notice tone="red" title="This cannot be undone" message={WARNING} />
      <ListCard>
        <ListRow
          icon="content-save-outline"
          title="Save a backup first"
          subtitle="In case you want your records again"
          onPress={() => navigation.navigate('SaveBackup')}
        />
      </ListCard>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChange={setTypedText}
        error={
          CONFIRMATION_WORD.startsWith(typedWord)
            ? undefined
            : `Type ${CONFIRMATION_WORD} in capital letters.`
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
