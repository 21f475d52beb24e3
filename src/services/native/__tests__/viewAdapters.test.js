import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';
import { createDateTimePicker } from '../createDateTimePicker';
import { Gradient } from '../Gradient';

describe('dateTimePicker on Android', () => {
  function openDialog(options) {
    const openSpy = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(() => {});
    jest.replaceProperty(Platform, 'OS', 'android');
    createDateTimePicker().openSystemDialog(options);
    return openSpy.mock.lastCall[0];
  }

  test('allows the whole of minDate and maxDate', () => {
    const dialogProps = openDialog({
      mode: 'date',
      value: '2027-03-14',
      minDate: '2027-03-01',
      maxDate: '2027-03-14',
    });

    expect(dialogProps).toMatchObject({
      value: new Date('2027-03-14T12:00'),
      minimumDate: new Date('2027-03-01T00:00'),
      maximumDate: new Date('2027-03-14T23:59'),
    });
  });

  test('shows 02:30 on the day when daylight saving skips it', () => {
    jest.setSystemTime(new Date('2027-03-14T09:00'));

    const { value } = openDialog({ mode: 'time', value: '02:30' });

    expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
  });

  test('passes the hour format', () => {
    expect(
      openDialog({ mode: 'time', value: '08:00', is24HourClock: true })
        .is24Hour,
    ).toBe(true);
  });

  test.each([
    ['date', '2027-03-01', '2027-03-02'],
    ['time', '08:00', '23:45'],
  ])('confirms a local %s string', (mode, value, expectedValue) => {
    const onConfirm = jest.fn();

    openDialog({ mode, value, onConfirm }).onValueChange(
      {},
      new Date('2027-03-02T23:45'),
    );

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });
});

describe('dateTimePicker on iOS', () => {
  function renderPicker(props) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { InlinePicker } = createDateTimePicker();
    render(<InlinePicker mode="date" value="2027-03-01" {...props} />);
    return screen.root.props;
  }

  test('shows wheels in the theme of the app', () => {
    expect(renderPicker({ isDark: true })).toMatchObject({
      displayIOS: 'spinner',
      themeVariant: 'dark',
    });
  });

  test('reports a change as a local date string', () => {
    const onChange = jest.fn();

    renderPicker({ onChange }).onChange({
      nativeEvent: { timestamp: Date.parse('2027-03-02T23:45') },
    });

    expect(onChange).toHaveBeenCalledWith('2027-03-02');
  });
});

test('Gradient passes its colors to the native view', () => {
  const colors = ['#8FCBEF', '#D9EFF6'];

  render(<Gradient colors={colors} />);

  expect(screen.root.props.colors.map(processColor)).toEqual(
    colors.map(processColor),
  );
});
