import { addDays } from '../../domain/dates';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDayTitle } from '../../utils/formatCalendar';
import { Card } from '../common/Card';
import { Stepper } from './Stepper';

/** Names the selected day and moves it, for windows where seven columns do not fit. */
export function DayStepper({ selectedDate, today, onSelectDate }) {
  const title = formatDayTitle(selectedDate, today);
  useAnnouncement(title);
  return (
    <Card>
      <Stepper
        title={title}
        unit="day"
        onStep={step => onSelectDate(addDays(selectedDate, step))}
      />
    </Card>
  );
}
