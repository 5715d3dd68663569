import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const libraryPicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
const getPickerProps = () => libraryPicker.mock.lastCall[0];
const selectValue = (isoTime) => act(async () => getPickerProps().onValueChange({}, new Date(isoTime)));

function renderPicker(props) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker label="Starts" value="2027-03-14T02:30" {...handlers} {...props} />);
  return handlers;
}

test('opens in UTC at the wall-clock `value`', () => {
  renderPicker();
  expect(getPickerProps()).toMatchObject({ value: new Date('2027-03-14T02:30Z'), timeZoneName: 'UTC' });
});

test('reports a calendar date with `dateOnly`', async () => {
  const { onChange } = renderPicker({ dateOnly: true, value: '2000-01-01' });
  await selectValue('2009-03-10T00:00Z');
  expect(onChange.mock.calls).toEqual([['2009-03-10']]);
});

test('reports a wall-clock time once both the date and the time are selected', async () => {
  const { onChange } = renderPicker();
  if (Platform.OS === 'android') await selectValue('2027-03-20T02:30Z');
  await selectValue('2027-03-20T19:00Z');
  expect(onChange.mock.calls).toEqual([['2027-03-20T19:00']]);
});

if (Platform.OS === 'android') {
  test('closes without a change when the dialog is dismissed', async () => {
    const { onChange, onClose } = renderPicker();
    await act(async () => getPickerProps().onDismiss());
    expect([onChange.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
  });
}
