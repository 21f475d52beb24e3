import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ChoiceGroup } from '../forms/ChoiceGroup';

const OPTIONS = [
  {
    value: false,
    label: 'Use a ZIP code',
    description: 'Always the same place',
    icon: 'home-outline',
  },
  {
    value: true,
    label: 'Use my location',
    description: 'Follows you when you travel',
    icon: 'crosshairs-gps',
  },
];

/** Edits `useLocation`. It becomes true only once the system permission is granted. */
export function LocationSourceField({ value, onChange }) {
  const { links, location } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function handleChange(isLocationChosen) {
    const isGranted = isLocationChosen && (await location.requestPermission());
    setIsDenied(isLocationChosen && !isGranted);
    onChange(isGranted);
  }

  return (
    <>
      <ChoiceGroup
        label="Where to check the air"
        isLabelHidden
        options={OPTIONS}
        value={value}
        onChange={handleChange}
      />
      {isDenied && (
        <Notice
          tone="amber"
          icon="map-marker-off"
          title="Location is turned off"
          message="Allow it in your phone's settings, or enter a ZIP code."
          isAlert
        >
          <Button
            label="Open settings"
            variant="surface"
            onPress={() => links.openAppSettings()}
          />
        </Notice>
      )}
    </>
  );
}
