import { useSnackbar } from '../context/SnackbarContext';
import { useSavePreferencesMutation } from '../store/preferencesApi';
import { SAVE_FAILURE_MESSAGE } from './useRecordAction';

/** Returns `savePreferences(changes)`, which tells the user when the write fails. */
export function useSavePreferences() {
  const [savePreferences] = useSavePreferencesMutation();
  const showSnackbar = useSnackbar();
  return changes =>
    savePreferences(changes)
      .unwrap()
      .catch(() => showSnackbar({ message: SAVE_FAILURE_MESSAGE }));
}
