import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DocumentActions } from '../../components/documents/DocumentActions';
import { SummaryContent } from '../../components/summary/SummaryContent';
import { NONE_RECORDED } from '../../content/summary';
import { useNow } from '../../hooks/useNow';
import { useGetSummaryQuery } from '../../store/summaryApi';
import { listSummaryFacts } from '../../utils/summary/formatFacts';
import {
  formatCoverage,
  formatSummaryRange,
} from '../../utils/summary/formatOverview';
import { renderSummaryHtml } from '../../utils/summary/renderSummaryHtml';

function formatListenText(summary) {
  return [
    `Your summary, ${formatSummaryRange(summary)}`,
    formatCoverage(summary),
    ...listSummaryFacts(summary).map(
      ({ label, value = NONE_RECORDED, unit = '' }) =>
        `${label}: ${value} ${unit}`.trim(),
    ),
  ].join('. ');
}

/** The 30-day summary in native views. Print and Share render the object that is on screen. */
export function SummaryPreviewScreen({ route }) {
  const query = useGetSummaryQuery({
    appointmentId: route.params?.appointmentId,
    now: useNow(),
  });
  const summary = query.isError ? undefined : query.data;
  const actions = summary && (
    <DocumentActions
      renderHtml={() => renderSummaryHtml(summary)}
      fileName={`COPD-summary-${summary.range.endDate}.pdf`}
      title="COPD summary"
    />
  );
  return (
    <Screen
      title="30-day summary"
      listenText={summary && formatListenText(summary)}
      largeTextFooterPosition="start"
      footer={actions}
    >
      <QueryView query={query}>
        {() => <SummaryContent summary={summary} />}
      </QueryView>
    </Screen>
  );
}
