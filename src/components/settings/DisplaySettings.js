import { usePreferences } from '../../context/PreferencesContext';
import {
  SPEECH_RATES,
  TEXT_SCALES,
  THEME_MODES,
} from '../../domain/preferences';
import { useSavePreferences } from '../../hooks/useSavePreferences';
import { AppText } from '../common/AppText';
import { Card, ListCard } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { ChoiceGroup } from '../forms/ChoiceGroup';
import { SwitchRow } from '../forms/SwitchRow';

function zipOptions(values, labels) {
  return values.map((value, index) => ({ value, label: labels[index] }));
}

const TEXT_SCALE_OPTIONS = zipOptions(TEXT_SCALES, [
  'Small',
  'Standard',
  'Large',
  'Largest',
]);
const THEME_OPTIONS = zipOptions(THEME_MODES, ['System', 'Light', 'Dark']);
const SPEECH_RATE_OPTIONS = zipOptions(SPEECH_RATES, [
  'Slow',
  'Steady',
  'Fast',
]);

export function DisplaySettings() {
  const preferences = usePreferences();
  const savePreferences = useSavePreferences();
  const bindPreference = key => ({
    value: preferences[key],
    onChange: value => savePreferences({ [key]: value }),
  });
  return (
    <>
      <SectionHeader title="Text and sound" />
      <Card>
        <ChoiceGroup
          label="Text size"
          hint="This adds to your phone's own text size."
          options={TEXT_SCALE_OPTIONS}
          layout="row"
          {...bindPreference('textScale')}
        />
        <Card tone="green">
          <AppText>Breathe in slowly. This is how text will look.</AppText>
        </Card>
      </Card>
      <Card>
        <ChoiceGroup
          label="Theme"
          hint="System follows your phone."
          options={THEME_OPTIONS}
          layout="row"
          {...bindPreference('themeMode')}
        />
        <ChoiceGroup
          label="Speech speed"
          hint="Tap Listen at the top to hear it."
          options={SPEECH_RATE_OPTIONS}
          layout="row"
          {...bindPreference('speechRate')}
        />
      </Card>
      <ListCard>
        <SwitchRow
          label="Vibration"
          hint="A gentle buzz for taps and breaths"
          {...bindPreference('hapticsEnabled')}
        />
      </ListCard>
    </>
  );
}
