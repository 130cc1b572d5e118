import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { PickerMode, PickerProps, PickerService } from '@/services/pickers/pickerService';
import { colors } from '@/theme/colors';

type NativeOptions = Pick<
  AndroidNativeProps,
  'mode' | 'timeZoneName' | 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange' | 'onDismiss'
>;

// The picker runs in UTC, so that neither the device's time zone nor the one that Hermes cached
// at launch can shift the chosen day or time.
function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: PickerMode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

function buildNativeOptions({
  mode,
  value,
  minDay,
  maxDay,
  onChange,
  onDismiss,
}: PickerProps): NativeOptions {
  return {
    mode,
    timeZoneName: 'UTC',
    value: parseValue(mode, value),
    minimumDate: minDay === undefined ? undefined : parseValue('date', minDay),
    maximumDate: maxDay === undefined ? undefined : parseValue('date', maxDay),
    onValueChange: (_event, date) => onChange(formatValue(mode, date)),
    onDismiss,
  };
}

function IosPicker(props: PickerProps): ReactElement {
  return (
    <DateTimePicker
      {...buildNativeOptions(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.accent}
    />
  );
}

// The library's own component reopens the dialog at `value` whenever a callback prop changes.
function AndroidPicker(props: PickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildNativeOptions(props)));

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export function createNativePickerService(): PickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
