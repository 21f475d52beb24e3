import { ZoneCard } from '../../components/actionPlan/ZoneCard';
import { ZONE_BADGES } from '../../components/checkIn/ZoneMark';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { RouteButton } from '../../components/common/RouteButton';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { AdviceDisclaimer } from '../../components/help/AdviceDisclaimer';
import {
  ClinicianCallButton,
  EmergencyCallButton,
} from '../../components/help/CallButtons';
import { ZONE_DESCRIPTIONS, ZONE_LABELS } from '../../content/checkIn';
import { isActionPlanEmpty } from '../../domain/actionPlan';
import { ZONES } from '../../domain/checkIns';
import { getLocalDate } from '../../domain/dates';
import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { useToday } from '../../hooks/useNow';
import { useGetActionPlanQuery } from '../../store/actionPlanApi';
import { useGetCheckInQuery } from '../../store/checkInApi';
import { formatActionPlan } from '../../utils/formatActionPlan';
import { formatDate } from '../../utils/formatDate';

const EMPTY_MESSAGE =
  'Fill this in with your care team, or copy the plan they gave you.';

function EmptyPlan() {
  return (
    <>
      <EmptyState pose="read" title="Know what to do" message={EMPTY_MESSAGE}>
        <RouteButton
          routeName="ActionPlanForm"
          label="Fill in my plan"
          icon="pencil-outline"
          variant="primary"
        />
      </EmptyState>
      <SectionHeader title="A plan has three zones" />
      <ListCard>
        {ZONES.map(zone => (
          <ListRow
            key={zone}
            {...ZONE_BADGES[zone]}
            title={ZONE_LABELS[zone]}
            subtitle={ZONE_DESCRIPTIONS[zone]}
          />
        ))}
      </ListCard>
    </>
  );
}

function FilledPlan({ plan }) {
  const today = useToday();
  const { currentData: checkIn } = useGetCheckInQuery(today);
  const { numberText } = useEmergencyNumber();
  return (
    <>
      {ZONES.map(zone => (
        <ZoneCard
          key={zone}
          plan={plan}
          zone={zone}
          isCurrent={zone === checkIn?.zone}
        />
      ))}
      <SectionHeader title="Who to call" />
      {Boolean(plan.clinicianPhone) && (
        <AppText>{`My clinician: ${plan.clinicianPhone}`}</AppText>
      )}
      <ClinicianCallButton />
      <AppText>{`Call ${numberText} in an emergency.`}</AppText>
      <EmergencyCallButton />
      <AppText variant="secondary" align="center">
        {`Updated ${formatDate(getLocalDate(plan.updatedAt), today)}. Go over it at each visit.`}
      </AppText>
      <AdviceDisclaimer />
    </>
  );
}

/** The reading view of the user's own plan. */
export function ActionPlanScreen() {
  const planQuery = useGetActionPlanQuery();
  const isEmpty = isActionPlanEmpty(planQuery.data);
  return (
    <Screen
      title="Action Plan"
      listenText={isEmpty ? EMPTY_MESSAGE : formatActionPlan(planQuery.data)}
      footer={
        !isEmpty && (
          <RouteButton
            routeName="ActionPlanForm"
            label="Edit my plan"
            icon="pencil-outline"
          />
        )
      }
    >
      <QueryView query={planQuery}>
        {plan => (isEmpty ? <EmptyPlan /> : <FilledPlan plan={plan} />)}
      </QueryView>
    </Screen>
  );
}
