import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmergencyPanel } from '../help/EmergencyPanel';
import { ZoneHeading } from './ZoneHeading';
import { ZONE_BADGES } from './ZoneMark';

/** The lead panel of a check-in result. */
export function ZonePanel({ zone, message }) {
  const { tones } = useAppTheme();
  const { tone } = ZONE_BADGES[zone];
  return zone === 'red' ? (
    <EmergencyPanel message={message} />
  ) : (
    <Card tone={tone}>
      <ZoneHeading zone={zone} variant="heading" />
      <AppText color={tones[tone].content}>{message}</AppText>
    </Card>
  );
}
