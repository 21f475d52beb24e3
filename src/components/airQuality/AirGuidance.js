import { useNavigation } from '@react-navigation/native';
import { getAqiText } from '../../utils/formatAirReading';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { GetHelpButton } from '../common/GetHelpButton';
import { Notice } from '../common/Notice';

const TITLE = 'EPA guidance for lung disease';
const PLAN_REMINDER =
  'Follow your action plan. Contact your clinician if your breathing changes.';

function formatMessage(aqi, isStale) {
  const { guidance } = getAqiText(aqi);
  return isStale
    ? `${guidance} The air near you may be different now.`
    : guidance;
}

/** Returns the text of AirGuidance, for Listen. */
export function describeAirGuidance(aqi, isStale) {
  return `${TITLE}: ${formatMessage(aqi, isStale)} ${PLAN_REMINDER}`;
}

/** EPA's advice for `aqi`, and the clinician reminder with its link to Get Help. */
export function AirGuidance({ aqi, isStale }) {
  const navigation = useNavigation();
  return (
    <Notice icon="lungs" title={TITLE} message={formatMessage(aqi, isStale)}>
      <AppText variant="secondary">{PLAN_REMINDER}</AppText>
      <ButtonRow>
        <Button
          label="Learn more"
          variant="surface"
          onPress={() =>
            navigation.navigate('Article', { articleId: 'smoke-and-weather' })
          }
        />
        <GetHelpButton variant="dangerSurface" />
      </ButtonRow>
    </Notice>
  );
}
