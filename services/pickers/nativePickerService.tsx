import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { PickerMode, PickerProps, PickerService } from '@/services/pickers/pickerService';
import { colors } from '@/theme/colors';

// The picker runs in UTC, so that neither the device's time zone nor the one that Hermes cached
// at launch can shift the chosen day or time.
function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: PickerMode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

function NativePicker({
  mode,
  value,
  minDay,
  maxDay,
  onChange,
  onDismiss,
}: PickerProps): ReactElement {
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      timeZoneName="UTC"
      value={parseValue(mode, value)}
      minimumDate={minDay === undefined ? undefined : parseValue('date', minDay)}
      maximumDate={maxDay === undefined ? undefined : parseValue('date', maxDay)}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
      onDismiss={onDismiss}
    />
  );
}

export function createNativePickerService(): PickerService {
  return { presentation: Platform.OS === 'android' ? 'dialog' : 'inline', Picker: NativePicker };
}
