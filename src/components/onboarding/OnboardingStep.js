import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { StepProgress } from '../common/StepProgress';
import { AnimatedMascot } from '../illustrations/mascot/AnimatedMascot';
import { Landscape } from '../sky/Landscape';

const STEP_COUNT = 4;

/** The frame of an onboarding step: progress, a picture, one question and its explanation. */
export function OnboardingStep({
  stepNumber,
  skyPhase,
  pose,
  title,
  message,
  extraListenText = '',
  footer,
  children,
}) {
  return (
    <Screen
      title={`Step ${stepNumber} of ${STEP_COUNT}`}
      exitKind={stepNumber === 1 ? 'none' : 'back'}
      listenText={`${title} ${message} ${extraListenText}`}
      footer={footer}
    >
      <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />
      <View style={styles.picture}>
        <Landscape skyPhase={skyPhase} meadowHeight={96} />
        <AnimatedMascot pose={pose} size={112} />
      </View>
      <AppText variant="heading" isHeading>
        {title}
      </AppText>
      <AppText>{message}</AppText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    marginTop: SPACING.xs,
    paddingTop: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
