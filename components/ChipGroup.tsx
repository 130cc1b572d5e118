import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { HStack } from '@/components/HStack';
import type { IconName } from '@/components/Icon';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface ChipGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly SelectOption<Value>[];
  /** One value makes the chips radio buttons. An array makes them checkboxes. */
  selected: NoInfer<Value> | NoInfer<Value>[] | null;
  /** Receives the pressed value, whether or not it was selected. */
  onSelect: (value: Value) => void;
  /** Scrolls in one line instead of wrapping. */
  isScrollable?: boolean;
  hint?: string;
  error?: string | null;
}

export function ChipGroup<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  selected,
  onSelect,
  isScrollable = false,
  hint,
  error,
}: ChipGroupProps<Value>): ReactElement {
  const isMultiple = Array.isArray(selected);
  const chips = (
    <HStack role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} wrap={!isScrollable}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? selected.includes(value) : selected === value}
          onPress={() => onSelect(value)}
        />
      ))}
    </HStack>
  );

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
