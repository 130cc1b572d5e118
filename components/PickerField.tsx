import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { VStack } from '@/components/VStack';
import { useTimeZone } from '@/context/ClockContext';
import { useServices } from '@/context/ServicesContext';
import { getText } from '@/i18n/getText';
import type { PickerProps } from '@/services/pickers/pickerService';
import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';

interface PickerFieldProps extends Omit<PickerProps, 'timeZone' | 'onDismiss'> {
  label: string;
  /** The formatted value, or null while the field is empty. */
  text: string | null;
  onClear?: () => void;
  hint?: string;
  error?: string | null;
}

/** The control behind `DateField` and `TimeField`. The picker opens at `value`. */
export function PickerField({
  label,
  text,
  hint,
  error,
  value,
  onChange,
  onClear,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { presentation, Picker } = useServices().pickers;
  const timeZone = useTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);
  const displayText = text ?? getText('common.notSet');

  function openPicker(): void {
    Keyboard.dismiss();
    setDraftValue(value);
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function commitValue(selectedValue: string): void {
    closePicker();
    onChange(selectedValue);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <HStack>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityValue={{ text: displayText }}
          onPress={openPicker}
          style={({ pressed }) => [
            styles.control,
            Boolean(error) && styles.invalid,
            pressed && styles.pressed,
          ]}
        >
          <AppText color={text === null ? 'textMuted' : 'textPrimary'} flex>
            {displayText}
          </AppText>
          <Icon
            name={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'}
            color="accent"
          />
        </Pressable>
        {onClear && text !== null && (
          <IconButton
            icon="close-circle-outline"
            color="textSecondary"
            accessibilityLabel={getText('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </HStack>
      {presentation === 'dialog' && isOpen && (
        <Picker
          {...pickerProps}
          value={draftValue}
          timeZone={timeZone}
          onChange={commitValue}
          onDismiss={closePicker}
        />
      )}
      {presentation === 'inline' && (
        <Sheet
          isOpen={isOpen}
          title={label}
          onClose={closePicker}
          footer={<Button label={getText('common.done')} onPress={() => commitValue(draftValue)} />}
        >
          <VStack align="center">
            <Picker
              {...pickerProps}
              value={draftValue}
              timeZone={timeZone}
              onChange={setDraftValue}
              onDismiss={closePicker}
            />
          </VStack>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  pressed: { opacity: opacities.pressed },
});
