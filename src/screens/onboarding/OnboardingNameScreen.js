import { useState } from 'react';
import * as v from 'valibot';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { TextField } from '../../components/forms/TextField';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { displayNameSchema } from '../../domain/profile';

export function OnboardingNameScreen({ navigation }) {
  const [nameText, setNameText] = useState('');
  const { output: displayName, issues } = v.safeParse(
    displayNameSchema,
    nameText,
  );
  return (
    <OnboardingStep
      stepNumber={2}
      skyPhase="day"
      pose="chart"
      title="Who is this for?"
      message="Enter the name of the person with COPD. It goes on the summary for the doctor, and stays on this phone."
      footer={
        <Button
          label="Continue"
          isDisabled={Boolean(issues)}
          onPress={() =>
            navigation.navigate('OnboardingLocation', { displayName })
          }
        />
      }
    >
      <TextField
        label="Name (optional)"
        value={nameText}
        onChange={setNameText}
        error={issues?.[0].message}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ListCard>
        <ListRow
          icon="backup-restore"
          tone="blue"
          title="Restore a backup"
          subtitle="If you are moving from another phone"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </ListCard>
    </OnboardingStep>
  );
}
