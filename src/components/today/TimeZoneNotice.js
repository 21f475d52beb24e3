import { useRecordAction } from '../../hooks/useRecordAction';
import {
  useGetTimeZoneStateQuery,
  useMarkTimeZoneChangeSeenMutation,
} from '../../store/doseApi';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function TimeZoneNotice() {
  const { data: timeZoneState } = useGetTimeZoneStateQuery();
  const [markChangeSeen] = useMarkTimeZoneChangeSeenMutation();
  const recordAction = useRecordAction();
  if (!timeZoneState?.hasUnseenChange) {
    return null;
  }
  return (
    <Notice
      icon="earth"
      title="Your time zone changed"
      message="Reminders follow your phone's clock. Your pharmacist can help with dose times when you travel."
    >
      <Button
        label="OK"
        variant="surface"
        onPress={() => recordAction({ write: () => markChangeSeen().unwrap() })}
      />
    </Notice>
  );
}
