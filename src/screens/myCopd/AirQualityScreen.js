import {
  AirGuidance,
  describeAirGuidance,
} from '../../components/airQuality/AirGuidance';
import { AirLocationRow } from '../../components/airQuality/AirLocationRow';
import { AirProblem } from '../../components/airQuality/AirProblem';
import { AirReadingCard } from '../../components/airQuality/AirReadingCard';
import { AirReadingDetails } from '../../components/airQuality/AirReadingDetails';
import { Button } from '../../components/common/Button';
import { MascotMessage } from '../../components/common/MascotMessage';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAirQuality } from '../../hooks/useAirQuality';
import { getAqiText } from '../../utils/formatAirReading';

function formatTimeLabel({ reading, observedTimeText, isStale }) {
  return [
    isStale ? 'Last reading, as of' : 'Observed',
    observedTimeText,
    reading.timeZoneLabel,
  ]
    .filter(Boolean)
    .join(' ');
}

function formatListenText(airQuality) {
  const { problem, reading, isStale } = airQuality;
  if (!reading) {
    return problem && `${problem.title}. ${problem.message}`;
  }
  const { name } = getAqiText(reading.aqi);
  return [
    problem?.message,
    `${reading.reportingArea}. ${formatTimeLabel(airQuality)}.`,
    `The Air Quality Index is ${reading.aqi}: ${name}.`,
    describeAirGuidance(reading.aqi, isStale),
  ]
    .filter(Boolean)
    .join(' ');
}

export function AirQualityScreen() {
  const showSnackbar = useSnackbar();
  const airQuality = useAirQuality();
  const { reading, problem, locationKey, isRefreshing, refreshReading } =
    airQuality;

  async function handleRefresh() {
    const { data: result } = await refreshReading();
    showSnackbar({
      message:
        result?.status === 'current'
          ? 'Up to date. New readings come once an hour.'
          : 'The app could not get a new reading.',
    });
  }

  const isLoading = !reading && (isRefreshing || !problem);
  const refreshButton = (
    <Button
      label={isRefreshing ? 'Checking' : 'Refresh'}
      icon="refresh"
      isDisabled={isRefreshing}
      onPress={handleRefresh}
    />
  );
  const canRefresh = reading && (!problem || problem.canRetry);
  return (
    <Screen
      title="Air Quality"
      listenText={formatListenText(airQuality)}
      footer={canRefresh && refreshButton}
    >
      {isLoading && (
        <>
          <MascotMessage pose="inhale" message="Checking the air near you." />
          <Skeleton />
        </>
      )}
      {problem && !isLoading && (
        <AirProblem
          problem={problem}
          hasReading={reading !== null}
          onRetry={handleRefresh}
        />
      )}
      {reading && (
        <>
          <AirReadingCard
            reading={reading}
            timeLabel={formatTimeLabel(airQuality)}
          />
          <AirGuidance aqi={reading.aqi} isStale={airQuality.isStale} />
        </>
      )}
      <AirLocationRow locationKey={locationKey} />
      {reading && <AirReadingDetails reading={reading} />}
    </Screen>
  );
}
