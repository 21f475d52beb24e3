import { getLocalDate } from '../../domain/dates';
import { formatFullDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';

const RECORD_NAMES = {
  medications: ['medication'],
  doseEvents: ['dose'],
  medicationUses: ['as-needed use'],
  checkIns: ['check-in'],
  readings: ['reading'],
  sputumEntries: ['mucus entry', 'mucus entries'],
  appointments: ['appointment'],
  exacerbations: ['flare-up'],
  breathingSessions: ['breathing session'],
  actionPlan: ['action plan'],
};

/** Shows whose backup this is, its date and what it holds. */
export function BackupContents({
  backup: { createdAt, displayName, rowCounts },
}) {
  return (
    <Card>
      <AppText variant="subheading" isHeading>
        {displayName ? `Backup for ${displayName}` : 'Your backup'}
      </AppText>
      <AppText variant="secondary">{`Saved ${formatFullDate(getLocalDate(createdAt))}`}</AppText>
      <Divider />
      <BulletList
        items={Object.entries(RECORD_NAMES).map(([tableName, names]) =>
          formatCount(rowCounts[tableName], ...names),
        )}
      />
    </Card>
  );
}
