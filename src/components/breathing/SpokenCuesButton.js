import { usePreferences } from '../../context/PreferencesContext';
import { useSavePreferences } from '../../hooks/useSavePreferences';
import { IconButton } from '../common/IconButton';

export function SpokenCuesButton() {
  const { spokenCuesEnabled } = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <IconButton
      icon={spokenCuesEnabled ? 'volume-high' : 'volume-off'}
      label={spokenCuesEnabled ? 'Turn off spoken cues' : 'Turn on spoken cues'}
      onPress={() => savePreferences({ spokenCuesEnabled: !spokenCuesEnabled })}
    />
  );
}
