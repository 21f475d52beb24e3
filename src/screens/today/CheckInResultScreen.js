import { ZoneStepsCard } from '../../components/actionPlan/ZoneStepsCard';
import { AnswerList } from '../../components/checkIn/AnswerList';
import { CheckInEditActions } from '../../components/checkIn/CheckInEditActions';
import { ZonePanel } from '../../components/checkIn/ZonePanel';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmptyState } from '../../components/common/EmptyState';
import { GetHelpButton } from '../../components/common/GetHelpButton';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { RouteButton } from '../../components/common/RouteButton';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { AdviceDisclaimer } from '../../components/help/AdviceDisclaimer';
import { ClinicianCallButton } from '../../components/help/CallButtons';
import { ZONE_LABELS } from '../../content/checkIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { useToday } from '../../hooks/useNow';
import { useGetActionPlanQuery } from '../../store/actionPlanApi';
import { useGetCheckInQuery } from '../../store/checkInApi';
import { formatZoneSteps } from '../../utils/formatActionPlan';
import { formatAnswers, formatZoneMessage } from '../../utils/formatCheckIn';
import { formatRelativeDate } from '../../utils/formatDate';

function CheckInResult({ checkIn, isJustSaved, onDone }) {
  const today = useToday();
  const { data: plan } = useGetActionPlanQuery();
  const { numberText } = useEmergencyNumber();
  const { localDate, zone, note } = checkIn;
  const isToday = localDate === today;
  const message = formatZoneMessage(checkIn, today, numberText);
  const announcement = `${ZONE_LABELS[zone]}. ${message}`;
  useAnnouncement(isJustSaved ? announcement : null);
  return (
    <Screen
      title={isJustSaved ? 'Check-in saved' : 'Daily Check-in'}
      exitKind="close"
      listenText={`${announcement} ${formatZoneSteps(plan, zone)} ${formatAnswers(checkIn)}`}
      scrollKey={message}
      footer={
        isToday &&
        !isJustSaved && (
          <RouteButton
            routeName="CheckIn"
            label="Check in again"
            variant="primary"
          />
        )
      }
    >
      <ZonePanel zone={zone} message={message} />
      <ZoneStepsCard zone={zone} />
      {checkIn.peakZone !== 'green' && <ClinicianCallButton />}
      <ButtonRow>
        <GetHelpButton />
        <RouteButton
          routeName="RescueBreathing"
          label="Breathe"
          icon="weather-windy"
        />
      </ButtonRow>
      <AdviceDisclaimer />
      {isToday && isJustSaved && (
        <Button label="Back to Today" variant="text" onPress={onDone} />
      )}
      <SectionHeader
        title="Your answers"
        detail={formatRelativeDate(localDate, today)}
      />
      <AnswerList answers={checkIn}>
        {Boolean(note) && <ListRow title="Note" subtitle={note} />}
      </AnswerList>
      <CheckInEditActions checkIn={checkIn} />
    </Screen>
  );
}

/** A day's zone, the plan's steps for it, and the stored answers. */
export function CheckInResultScreen({ navigation, route }) {
  const today = useToday();
  const { localDate = today, isJustSaved = false } = route.params ?? {};
  const query = useGetCheckInQuery(localDate);
  // While a save is being read back, the cached check-in can be of another zone.
  const checkIn = query.isFetching ? undefined : query.data;
  if (checkIn && !query.isError) {
    return (
      <CheckInResult
        checkIn={checkIn}
        isJustSaved={isJustSaved}
        onDone={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    );
  }
  return (
    <Screen title="Daily Check-in" exitKind="close">
      <QueryView query={{ ...query, data: checkIn }}>
        {() => (
          <EmptyState
            pose="chart"
            title={formatRelativeDate(localDate, today)}
            message="There is no check-in for this day."
          >
            <RouteButton
              routeName="CheckIn"
              params={{ localDate }}
              label="Add a check-in"
              variant="primary"
            />
          </EmptyState>
        )}
      </QueryView>
      <GetHelpButton />
    </Screen>
  );
}
