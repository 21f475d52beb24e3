import dayjs from 'dayjs';
import { useAppTheme } from '../../context/ThemeContext';
import { addMonths, getDefaultDate, listDayMarks } from '../../domain/calendar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatWeekdayDate } from '../../utils/formatDate';
import { Card, ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { MascotMessage } from '../common/MascotMessage';
import { QueryView } from '../common/QueryView';
import { MarkLegend } from './CalendarMark';
import { Stepper } from './Stepper';

function MarkedDays({ days, onOpenDate }) {
  const { isLargeText } = useAppTheme();
  const markedDays = days.filter(day => listDayMarks(day).length > 0);
  if (markedDays.length === 0) {
    return (
      <MascotMessage pose="idle" message="Nothing is marked in this month." />
    );
  }
  return (
    <ListCard>
      {markedDays.map(day => (
        <ListRow
          key={day.localDate}
          title={formatWeekdayDate(day.localDate)}
          trailing={!isLargeText && <Icon name="chevron-right" size={26} />}
          onPress={() => onOpenDate(day.localDate)}
        >
          <MarkLegend marks={listDayMarks(day)} />
        </ListRow>
      ))}
    </ListCard>
  );
}

/** The month as a list of its marked days, for windows where seven columns do not fit. */
export function MonthList({
  query,
  selectedDate,
  today,
  onSelectDate,
  onOpenDate,
}) {
  const title = dayjs(selectedDate).format('MMMM YYYY');
  useAnnouncement(title);
  return (
    <>
      <Card>
        <Stepper
          title={title}
          unit="month"
          onStep={step =>
            onSelectDate(getDefaultDate(addMonths(selectedDate, step), today))
          }
        />
      </Card>
      <QueryView query={query}>
        {days => <MarkedDays days={days} onOpenDate={onOpenDate} />}
      </QueryView>
    </>
  );
}
