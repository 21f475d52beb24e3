import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useRecordAction } from '../../hooks/useRecordAction';
import { useCreateProfileMutation } from '../../store/profileApi';
import { useRequestReminderPermissionMutation } from '../../store/reminderApi';

/** The last step. Its route params hold the answers of the earlier steps. */
export function OnboardingRemindersScreen({ route }) {
  const [createProfile] = useCreateProfileMutation();
  const [requestPermission] = useRequestReminderPermissionMutation();
  const recordAction = useRecordAction();

  function finishOnboarding({ shouldRequestPermission }) {
    recordAction({
      async write() {
        if (shouldRequestPermission) {
          await requestPermission();
        }
        await createProfile(route.params).unwrap();
      },
    });
  }

  return (
    <OnboardingStep
      stepNumber={4}
      skyPhase="sunrise"
      pose="inhaler"
      title="Would you like reminders?"
      message="To remind you when a dose is due, Meadowlark needs your OK to send notifications."
      footer={
        <>
          <Button
            label="Allow reminders"
            icon="bell-ring-outline"
            onPress={() => finishOnboarding({ shouldRequestPermission: true })}
          />
          <Button
            label="Not now"
            variant="text"
            onPress={() => finishOnboarding({ shouldRequestPermission: false })}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          icon="clock-outline"
          title="At the times you choose"
          subtitle="No internet needed"
        />
        <ListRow
          icon="lock-outline"
          tone="violet"
          title="Private"
          subtitle="Medicine names stay hidden unless you turn them on"
        />
      </ListCard>
    </OnboardingStep>
  );
}
