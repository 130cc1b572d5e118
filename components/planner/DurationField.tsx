import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/TextField';
import { VStack } from '@/components/VStack';
import { parseDurationMinutes } from '@/domain/planner/parseDurationMinutes';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';

interface DurationFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  presetMinutes: readonly number[];
  /** The limits that the error message names. */
  minMinutes: number;
  maxMinutes: number;
  isInvalid: boolean;
  ref?: Ref<TextInput>;
}

export function DurationField({
  label,
  value,
  onChange,
  presetMinutes,
  minMinutes,
  maxMinutes,
  isInvalid,
  ref,
}: DurationFieldProps): ReactElement {
  const minutes = parseDurationMinutes(value);
  const hint =
    minutes === null || formatDuration(minutes) === value
      ? getText('planner.duration.hint')
      : getText('planner.duration.interpretation', { duration: formatDuration(minutes) });
  const error = getText('planner.duration.error', {
    minimum: formatDuration(minMinutes),
    maximum: formatDuration(maxMinutes),
  });

  return (
    <VStack gap="xs">
      <TextField
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        hint={hint}
        error={isInvalid ? error : null}
        // The numeric keypads lack ":" and "h". Android falls back to its full keyboard.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <ChipGroup
        label={getText('planner.duration.presets')}
        isLabelHidden
        options={presetMinutes.map((preset) => ({ value: preset, label: formatDuration(preset) }))}
        selected={minutes}
        onSelect={(preset) => onChange(formatDuration(preset))}
      />
    </VStack>
  );
}
