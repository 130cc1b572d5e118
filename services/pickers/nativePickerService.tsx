import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getLocalTime, getLogicalDate, getZonedInstant } from '@/domain/time/zonedTime';
import type { PickerProps, PickerService } from '@/services/pickers/pickerService';
import { colors } from '@/theme/colors';

// The native pickers take an instant. These complete a day or a time, away from any clock change.
const REFERENCE_TIME = '12:00';
const REFERENCE_DAY = '2020-01-01';

type NativeOptions = Pick<
  AndroidNativeProps,
  'mode' | 'timeZoneName' | 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange' | 'onDismiss'
>;

function buildNativeOptions({
  mode,
  value,
  minDay,
  maxDay,
  timeZone,
  onChange,
  onDismiss,
}: PickerProps): NativeOptions {
  const parseDay = (day: string): Date => getZonedInstant(day, REFERENCE_TIME, timeZone);
  const formatInstant = mode === 'date' ? getLogicalDate : getLocalTime;

  return {
    mode,
    timeZoneName: timeZone,
    value: mode === 'date' ? parseDay(value) : getZonedInstant(REFERENCE_DAY, value, timeZone),
    minimumDate: minDay === undefined ? undefined : parseDay(minDay),
    maximumDate: maxDay === undefined ? undefined : parseDay(maxDay),
    onValueChange: (_event, instant) => onChange(formatInstant(instant, timeZone)),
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
