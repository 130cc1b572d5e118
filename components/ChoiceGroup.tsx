import type { ReactElement } from 'react';

import { ChoiceCard } from '@/components/ChoiceCard';
import { FieldError } from '@/components/FieldError';
import type { IconName } from '@/components/Icon';
import { VStack } from '@/components/VStack';

export interface ChoiceOption<Value> {
  value: Value;
  title: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null;
  /** Not called for a press on the selected card. */
  onChange: (value: Value) => void;
  error?: string;
}

export function ChoiceGroup<Value extends string>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    if (value !== selectedValue) {
      onChange(value);
    }
  }

  // The error comes first, because the end of a long group can be off screen.
  return (
    <VStack role="radiogroup" aria-label={accessibilityLabel}>
      <FieldError message={error} />
      {options.map(({ value, ...cardProps }) => (
        <ChoiceCard
          key={value}
          {...cardProps}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
    </VStack>
  );
}
