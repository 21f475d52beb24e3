import { COACH_TITLE } from '../../content/inhalers/coach';
import { formatSpokenLines } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { DeviceGrid } from './DeviceGrid';

const COLOR_HINT = 'Go by the shape. Colors can differ.';

/** A page that asks `question` and offers `devices` by picture, below `children`. */
export function DeviceChooser({ question, devices, children }) {
  const listenText = formatSpokenLines([
    question,
    COLOR_HINT,
    ...devices.flatMap(({ title, description }) => [title, description]),
  ]);
  return (
    <Screen title={COACH_TITLE} listenText={listenText}>
      {children}
      <SectionHeader title={question} />
      <AppText>{COLOR_HINT}</AppText>
      <DeviceGrid devices={devices} />
    </Screen>
  );
}
