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

const TIME_ZONE = 'Pacific/Auckland';

it.each([
  { mode: 'date', value: '2027-03-11', expectedInstant: '2027-03-11T12:00+13:00' },
  { mode: 'time', value: '09:30', expectedInstant: '2020-01-01T09:30+13:00' },
] as const)(
  "opens at the given $mode in the device's time zone",
  ({ mode, value, expectedInstant }) => {
    render(
      <Picker
        mode={mode}
        value={value}
        timeZone={TIME_ZONE}
        onChange={jest.fn()}
        onDismiss={jest.fn()}
      />,
    );

    expect(mockShowPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({ timeZoneName: TIME_ZONE, value: new Date(expectedInstant) }),
    );
  },
);

it.each([
  { mode: 'date', value: '2027-03-01', expectedValue: '2027-03-11' },
  { mode: 'time', value: '09:00', expectedValue: '12:00' },
] as const)(
  "reports the chosen $mode in the device's time zone",
  ({ mode, value, expectedValue }) => {
    const onChange = jest.fn();
    render(
      <Picker
        mode={mode}
        value={value}
        timeZone={TIME_ZONE}
        onChange={onChange}
        onDismiss={jest.fn()}
      />,
    );
    const [{ onValueChange }] = mockShowPicker.mock.lastCall;

    onValueChange({}, new Date('2027-03-11T12:00+13:00'));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  },
);
