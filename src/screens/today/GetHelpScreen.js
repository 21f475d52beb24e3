import { ZoneStepsCard } from '../../components/actionPlan/ZoneStepsCard';
import { AppText } from '../../components/common/AppText';
import { BulletList } from '../../components/common/BulletList';
import { Card } from '../../components/common/Card';
import { RouteButton } from '../../components/common/RouteButton';
import { Screen } from '../../components/common/Screen';
import { AdviceDisclaimer } from '../../components/help/AdviceDisclaimer';
import { ClinicianCallButton } from '../../components/help/CallButtons';
import { EmergencyPanel } from '../../components/help/EmergencyPanel';
import { EMERGENCY_GUIDE } from '../../content/emergency';
import { useAppTheme } from '../../context/ThemeContext';
import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { useGetActionPlanQuery } from '../../store/actionPlanApi';
import { DATA_ONLY } from '../../store/hookOptions';
import { formatZoneSteps } from '../../utils/formatActionPlan';

/** The emergency call and signs render at once. Everything that needs the database follows them. */
export function GetHelpScreen() {
  const { colors } = useAppTheme();
  const { data: plan } = useGetActionPlanQuery(undefined, DATA_ONLY);
  const { numberText } = useEmergencyNumber();
  const { title, signs } = EMERGENCY_GUIDE;
  const message = `Call ${numberText} now if you have any of the signs below.`;
  return (
    <Screen
      title="Get Help"
      listenText={`${message} ${signs.join('. ')}. ${formatZoneSteps(plan, 'red')}`}
    >
      <EmergencyPanel title="Emergency?" message={message} />
      <Card>
        <AppText variant="subheading" isHeading>
          {title}
        </AppText>
        <BulletList items={signs} bulletColor={colors.error} />
      </Card>
      <RouteButton
        routeName="EmergencySheet"
        label="Show my emergency sheet"
        icon="card-account-details-outline"
        variant="dangerTonal"
      />
      <ClinicianCallButton />
      <ZoneStepsCard zone="red" />
      <RouteButton
        routeName="RescueBreathing"
        label="Breathe with me"
        icon="weather-windy"
      />
      <AdviceDisclaimer />
    </Screen>
  );
}
