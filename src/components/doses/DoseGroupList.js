import {
  excludeDeletedMedications,
  groupDosesByTime,
} from '../../domain/doseGroups';
import { useDoseActions } from '../../hooks/useDoseActions';
import { DoseGroupCard } from './DoseGroupCard';

/** One card for each time in `doses`. Doses of a deleted medication are left out. */
export function DoseGroupList({
  doses,
  medications,
  now,
  isAlwaysExpanded = false,
}) {
  const actions = useDoseActions();
  return groupDosesByTime(
    excludeDeletedMedications(doses, medications),
    now,
  ).map(group => (
    <DoseGroupCard
      key={group.key}
      doses={group.doses}
      medications={medications}
      isProminent={isAlwaysExpanded || group.isProminent}
      now={now}
      actions={actions}
    />
  ));
}
