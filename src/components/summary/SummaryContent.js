import { memo, useDeferredValue } from 'react';
import { formatQuestion } from '../../utils/summary/formatOverview';
import { BulletList } from '../common/BulletList';
import { Card } from '../common/Card';
import { SummaryDetails } from './SummaryDetails';
import { SummaryFacts } from './SummaryFacts';
import { SummaryHeader } from './SummaryHeader';
import { SummarySection } from './SummarySection';

/** The sections of `summary`, in the order of the PDF. */
export const SummaryContent = memo(function SummaryContentView({ summary }) {
  // The sections below the first screenful render after it has been drawn.
  const deferredSummary = useDeferredValue(summary, null);
  return (
    <>
      <SummaryHeader summary={summary} />
      <SummarySection
        title="Questions"
        isEmpty={summary.questions.length === 0}
      >
        <Card>
          <BulletList
            isNumbered
            items={summary.questions.map(formatQuestion)}
          />
        </Card>
      </SummarySection>
      <SummaryFacts summary={summary} />
      {deferredSummary && <SummaryDetails summary={deferredSummary} />}
    </>
  );
});
