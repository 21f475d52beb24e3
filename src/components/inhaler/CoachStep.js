import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { StepProgress } from '../common/StepProgress';
import { InhalerDrawing } from '../illustrations/inhalers/InhalerDrawing';

/** The progress bar, drawing and text of one step. */
export function CoachStep({ device, stepIndex }) {
  const { id, title, text } = device.steps[stepIndex];
  const stepNumber = stepIndex + 1;
  const stepCount = device.steps.length;
  return (
    <>
      <StepProgress stepNumber={stepNumber} stepCount={stepCount} />
      <InhalerDrawing deviceId={device.id} sceneId={id} />
      <View>
        <AppText variant="secondary">{`Step ${stepNumber} of ${stepCount}`}</AppText>
        <AppText variant="heading" isHeading>
          {title}
        </AppText>
      </View>
      <AppText variant="lead">{text}</AppText>
    </>
  );
}
