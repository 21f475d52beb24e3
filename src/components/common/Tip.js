import { usePreferences } from '../../context/PreferencesContext';
import { useSavePreferences } from '../../hooks/useSavePreferences';
import { Button } from './Button';
import { MascotMessage } from './MascotMessage';

/** A first-visit tip. It stays dismissed until "Show tips again" in Settings. */
export function Tip({ id, message }) {
  const { dismissedTipIds } = usePreferences();
  const savePreferences = useSavePreferences();
  if (dismissedTipIds.includes(id)) {
    return null;
  }
  return (
    <MascotMessage message={message}>
      <Button
        label="Got it"
        variant="tonal"
        onPress={() =>
          savePreferences({ dismissedTipIds: [...dismissedTipIds, id] })
        }
      />
    </MascotMessage>
  );
}
