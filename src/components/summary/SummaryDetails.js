import { memo } from 'react';
import { SUMMARY_DEFINITIONS } from '../../content/summary';
import {
  listDayEntries,
  listExacerbationLines,
  listLoggedDays,
  listMissedDoseEntries,
} from '../../utils/summary/formatDailyLog';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { AdviceDisclaimer } from '../help/AdviceDisclaimer';
import { SummaryFigure } from './SummaryFigure';
import { SummaryLog } from './SummaryLog';
import { SummaryMedications } from './SummaryMedications';
import { SummaryReadings } from './SummaryReadings';

/** Every section of `summary` after the headline facts. */
export const SummaryDetails = memo(function SummaryDetails({ summary }) {
  return (
    <>
      <SummaryFigure summary={summary} />
      <SummaryReadings summary={summary} />
      <SummaryMedications summary={summary} />
      <SummaryLog
        title="Missed doses"
        days={listLoggedDays(summary, listMissedDoseEntries)}
      />
      {Boolean(summary.notes) && (
        <>
          <SectionHeader title="Notes for this visit" />
          <Card>
            <AppText>{summary.notes}</AppText>
          </Card>
        </>
      )}
      {summary.exacerbations.length > 0 && (
        <>
          <SectionHeader title="Flare-ups" detail="Last 12 months" />
          <Card>
            <BulletList items={listExacerbationLines(summary)} />
          </Card>
        </>
      )}
      <SummaryLog
        title="Day by day"
        days={listLoggedDays(summary, listDayEntries)}
      />
      <SectionHeader title="What the words mean" />
      <BulletList variant="secondary" items={SUMMARY_DEFINITIONS} />
      <AdviceDisclaimer />
    </>
  );
});
