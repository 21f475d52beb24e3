import {
  SAFETY_NOTICES_TEXT,
  SafetyNotices,
} from '../../components/app/SafetyNotices';
import { Button } from '../../components/common/Button';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';

export function WelcomeScreen({ navigation }) {
  return (
    <OnboardingStep
      stepNumber={1}
      skyPhase="sunrise"
      pose="wave"
      title="Welcome to Meadowlark"
      message="A calm companion for life with COPD."
      extraListenText={SAFETY_NOTICES_TEXT}
    >
      <SafetyNotices />
      {/* A pinned footer would let the user accept notices that it covers. */}
      <Button
        label="I understand"
        onPress={() => navigation.navigate('OnboardingName')}
      />
      <Button
        label="Need help right now?"
        variant="dangerText"
        onPress={() => navigation.navigate('GetHelp')}
      />
    </OnboardingStep>
  );
}
