import { usePreferences } from '../context/PreferencesContext';
import { getTechniqueSettings } from '../domain/techniqueSettings';
import { useSavePreferences } from './useSavePreferences';

/** Returns the remembered `{ pace, length }` of `technique` and `saveSettings(changes)`. */
export function useTechniqueSettings(technique) {
  const { techniqueSettings } = usePreferences();
  const savePreferences = useSavePreferences();
  const settings = getTechniqueSettings(technique, techniqueSettings);

  function saveSettings(changes) {
    return savePreferences({
      techniqueSettings: {
        ...techniqueSettings,
        [technique.id]: { ...settings, ...changes },
      },
    });
  }

  return { settings, saveSettings };
}
