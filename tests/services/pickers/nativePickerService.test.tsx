import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createNativePickerService } from '@/services/pickers/nativePickerService';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const { Picker } = createNativePickerService();

it('opens at the given day in UTC', () => {
  render(<Picker mode="date" value="2027-03-11" onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-11T12:00:00Z'),
  });
});

it.each([
  { mode: 'date', value: '2027-03-01', expectedValue: '2027-03-11' },
  { mode: 'time', value: '09:00', expectedValue: '23:30' },
] as const)('reports the chosen $mode as a UTC string', ({ mode, value, expectedValue }) => {
  const onChange = jest.fn();
  render(<Picker mode={mode} value={value} onChange={onChange} onDismiss={jest.fn()} />);

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date('2027-03-11T23:30:00Z'),
  );

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
