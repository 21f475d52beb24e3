import { useState } from 'react';
import { DayEntries } from '../../components/calendar/DayEntries';
import { DayStepper } from '../../components/calendar/DayStepper';
import {
  canShowMonthGrid,
  MonthGrid,
} from '../../components/calendar/MonthGrid';
import { MonthList } from '../../components/calendar/MonthList';
import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { useAppTheme } from '../../context/ThemeContext';
import { getMonthRange, listDayMarks } from '../../domain/calendar';
import { useToday } from '../../hooks/useNow';
import { useListCalendarDaysQuery } from '../../store/calendarApi';
import { formatDayMarks, formatDayTitle } from '../../utils/formatCalendar';

const LIST_VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
];

/** A month grid above the selected day. Where the grid does not fit, it shows a day or a month list. */
export function HealthCalendarScreen({ navigation }) {
  const today = useToday();
  const theme = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(today);
  const [listView, setListView] = useState('day');
  const view = canShowMonthGrid(theme) ? 'grid' : listView;
  const query = useListCalendarDaysQuery({
    range: getMonthRange(selectedDate),
    today,
  });
  const days = query.currentData;
  const selectedDay = days?.find(day => day.localDate === selectedDate);
  const selection = { selectedDate, today, onSelectDate: setSelectedDate };

  function handleOpenDate(localDate) {
    setSelectedDate(localDate);
    setListView('day');
  }

  const addButton = (
    <Button
      label="Add appointment"
      icon="plus"
      variant={theme.isLargeText ? 'outlined' : 'primary'}
      onPress={() =>
        navigation.navigate('AppointmentForm', {
          // Today is selected by default, so it says nothing about the appointment's date.
          localDate: selectedDate === today ? null : selectedDate,
        })
      }
    />
  );
  return (
    <Screen
      title="Health Calendar"
      scrollKey={view}
      listenText={formatDayMarks(
        selectedDate,
        selectedDay ? listDayMarks(selectedDay) : [],
      )}
      largeTextFooterPosition="start"
      footer={addButton}
    >
      {view === 'grid' ? (
        <>
          <MonthGrid days={days} {...selection} />
          <SectionHeader title={formatDayTitle(selectedDate, today)} />
        </>
      ) : (
        <SegmentedControl
          label="Calendar view"
          options={LIST_VIEW_OPTIONS}
          value={listView}
          onChange={setListView}
        />
      )}
      {view === 'day' && <DayStepper {...selection} />}
      {view === 'month' ? (
        <MonthList
          query={{ ...query, data: days }}
          onOpenDate={handleOpenDate}
          {...selection}
        />
      ) : (
        <QueryView query={{ ...query, data: selectedDay }}>
          {day => <DayEntries day={day} today={today} />}
        </QueryView>
      )}
    </Screen>
  );
}
