import { render } from '@testing-library/react-native';

import { createNativePickerService } from '@/services/pickers/nativePickerService';

// Receives the props of the iOS component, or the options of the Android dialog.
const mockShowPicker = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: unknown) => mockShowPicker(props),
  DateTimePickerAndroid: {
    open: (options: unknown) => mockShowPicker(options),
    dismiss: jest.fn(),
  },
}));

const { Picker } = createNativePickerService();

it('opens at the given day in UTC', () => {
  render(<Picker mode="date" value="2027-03-11" onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(mockShowPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ timeZoneName: 'UTC', value: new Date('2027-03-11T12:00:00Z') }),
  );
});

it.each([
  { mode: 'date', value: '2027-03-01', expectedValue: '2027-03-11' },
  { mode: 'time', value: '09:00', expectedValue: '23:30' },
] as const)('reports the chosen $mode as a UTC string', ({ mode, value, expectedValue }) => {
  const onChange = jest.fn();
  render(<Picker mode={mode} value={value} onChange={onChange} onDismiss={jest.fn()} />);
  const [{ onValueChange }] = mockShowPicker.mock.lastCall;

  onValueChange({}, new Date('2027-03-11T23:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
