import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ClinicianReminder } from '../../components/common/ClinicianReminder';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { RouteButton } from '../../components/common/RouteButton';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ExacerbationCounts } from '../../components/exacerbations/ExacerbationCounts';
import { ExacerbationRow } from '../../components/exacerbations/ExacerbationRow';
import { EXACERBATION_DEFINITION } from '../../content/exacerbations';
import {
  countExacerbations,
  getExacerbationYearRange,
} from '../../domain/exacerbations';
import { useToday } from '../../hooks/useNow';
import {
  useListExacerbationsQuery,
  useListLatestExacerbationsQuery,
} from '../../store/exacerbationApi';
import { formatCount } from '../../utils/formatText';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 10;

function YearOverview({ exacerbations }) {
  return (
    <>
      {exacerbations.some(({ endDate }) => endDate === null) && (
        <ClinicianReminder title="You recorded a flare-up that is still going on" />
      )}
      <ExacerbationCounts counts={countExacerbations(exacerbations)} />
    </>
  );
}

/** The counts of the last 12 months, then every recorded exacerbation, newest first. */
export function ExacerbationsScreen() {
  const today = useToday();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  // The extra record tells whether earlier ones exist.
  const historyQuery = useListLatestExacerbationsQuery(rowCount + 1);
  const yearQuery = useListExacerbationsQuery(getExacerbationYearRange(today));
  const listenText = yearQuery.data?.length
    ? `You recorded ${formatCount(yearQuery.data.length, 'flare-up')} in the last 12 months.`
    : EXACERBATION_DEFINITION;

  function renderHistory(exacerbations) {
    if (exacerbations.length === 0) {
      return (
        <EmptyState
          pose="chart"
          title="No flare-ups recorded"
          message={`${EXACERBATION_DEFINITION} Add any from the past year to show your care team.`}
        />
      );
    }
    return (
      <>
        <QueryView query={yearQuery} skeletonRowCount={1}>
          {yearRecords => <YearOverview exacerbations={yearRecords} />}
        </QueryView>
        <SectionHeader title="History" />
        <ListCard>
          {exacerbations.slice(0, rowCount).map(exacerbation => (
            <ExacerbationRow
              key={exacerbation.id}
              exacerbation={exacerbation}
              today={today}
            />
          ))}
        </ListCard>
        {exacerbations.length > rowCount && (
          <Button
            label="Show earlier flare-ups"
            variant="text"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title="Flare-up History"
      listenText={listenText}
      largeTextFooterPosition="start"
      footer={
        <RouteButton
          routeName="ExacerbationForm"
          label="Add a flare-up"
          icon="plus"
          variant="primary"
        />
      }
    >
      <QueryView query={historyQuery}>{renderHistory}</QueryView>
    </Screen>
  );
}
