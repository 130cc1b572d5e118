import { useState, type ReactElement } from 'react';

import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { VStack } from '@/components/VStack';
import { daySchema, timeOfDaySchema } from '@/domain/records/fieldSchemas';
import { addDays } from '@/domain/time/days';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from '@/domain/time/timeOfDay';
import type { PickerMode, PickerProps, PickerService } from '@/services/pickers/pickerService';

const TIME_STEP_MINUTES = 30;

function stepValue(mode: PickerMode, value: string, direction: 1 | -1): string {
  if (mode === 'date') {
    return addDays(value, direction);
  }
  const minutes = parseTimeOfDay(value) + direction * TIME_STEP_MINUTES;
  return formatTimeOfDay((minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
}

/** Like a native picker, it reports only well-formed values between `minDay` and `maxDay`. */
function FakePicker({ mode, value, minDay, maxDay, onChange }: PickerProps): ReactElement {
  const [text, setText] = useState(value);
  const schema = mode === 'date' ? daySchema : timeOfDaySchema;

  function changeText(nextText: string): void {
    setText(nextText);
    const isInRange = nextText >= (minDay ?? nextText) && nextText <= (maxDay ?? nextText);
    if (isInRange && schema.safeParse(nextText).success) {
      onChange(nextText);
    }
  }

  return (
    <HStack style={{ alignSelf: 'stretch' }}>
      <IconButton
        icon="remove"
        variant="filled"
        accessibilityLabel="Earlier"
        onPress={() => changeText(stepValue(mode, value, -1))}
      />
      <VStack flex>
        <TextField
          label="Picker value"
          isLabelHidden
          value={text}
          placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
          error={text === value ? undefined : `Not available. ${value} stays selected.`}
          onChangeText={changeText}
        />
      </VStack>
      <IconButton
        icon="add"
        variant="filled"
        accessibilityLabel="Later"
        onPress={() => changeText(stepValue(mode, value, 1))}
      />
    </HStack>
  );
}

export function createFakePickerService(): PickerService {
  return { presentation: 'inline', Picker: FakePicker };
}
