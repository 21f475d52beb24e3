import { usePreferences } from '../../context/PreferencesContext';
import { useSavePreferences } from '../../hooks/useSavePreferences';
import { formatTechniqueLength } from '../../utils/formatBreathing';
import { ListCard } from '../common/Card';
import { FieldFrame } from '../forms/FieldFrame';
import { SegmentedControl } from '../forms/SegmentedControl';
import { SwitchRow } from '../forms/SwitchRow';

const PACE_OPTIONS = [
  { value: 'slow', label: 'Slower' },
  { value: 'medium', label: 'Steady' },
  { value: 'fast', label: 'Faster' },
];

/** Pace, length and spoken cues. Each choice is saved at once. */
export function TechniqueOptions({ technique, settings, onChange }) {
  const { spokenCuesEnabled } = usePreferences();
  const savePreferences = useSavePreferences();
  const { lengthOptions, lengthUnit } = technique;
  const lengthLabel = lengthUnit === 'repetition' ? 'Do each move' : 'Length';
  return (
    <>
      <FieldFrame label="Pace">
        <SegmentedControl
          label="Pace"
          options={PACE_OPTIONS}
          value={settings.pace}
          onChange={pace => onChange({ pace })}
        />
      </FieldFrame>
      <FieldFrame label={lengthLabel}>
        <SegmentedControl
          label={lengthLabel}
          options={lengthOptions.map(length => ({
            value: length,
            label: formatTechniqueLength(length, lengthUnit),
          }))}
          value={settings.length}
          onChange={length => onChange({ length })}
        />
      </FieldFrame>
      <ListCard>
        <SwitchRow
          label="Spoken cues"
          hint="Hear each step out loud"
          value={spokenCuesEnabled}
          onChange={value => savePreferences({ spokenCuesEnabled: value })}
        />
      </ListCard>
    </>
  );
}
