import { useState } from 'react';
import * as v from 'valibot';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/forms/TextField';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useServices } from '../../context/ServicesContext';
import { zipSchema } from '../../domain/profile';

export function OnboardingLocationScreen({ navigation, route }) {
  const { location } = useServices();
  const [zipText, setZipText] = useState('');
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const { output, issues } = v.safeParse(zipSchema, zipText);

  function openNextStep(useLocation) {
    navigation.navigate('OnboardingReminders', {
      ...route.params,
      zip: issues ? null : output,
      useLocation,
    });
  }

  async function handleUseLocation() {
    const isGranted = await location.requestPermission();
    setIsLocationDenied(!isGranted);
    if (isGranted) {
      openNextStep(true);
    }
  }

  return (
    <OnboardingStep
      stepNumber={3}
      skyPhase="day"
      pose="inhale"
      title="See the air near you?"
      message="In the US, Meadowlark can show your air quality. Only your ZIP code or rough location is sent to the EPA."
      footer={
        <Button
          label="Continue"
          isDisabled={Boolean(issues)}
          onPress={() => openNextStep(false)}
        />
      }
    >
      <TextField
        label="ZIP code (optional)"
        value={zipText}
        onChange={setZipText}
        error={issues?.[0].message}
        inputMode="numeric"
      />
      <Button
        label="Use my location"
        icon="crosshairs-gps"
        variant="tonal"
        onPress={handleUseLocation}
      />
      {isLocationDenied && (
        <Notice
          tone="amber"
          message="Location is off for Meadowlark. You can enter a ZIP code instead."
          isAlert
        />
      )}
    </OnboardingStep>
  );
}
