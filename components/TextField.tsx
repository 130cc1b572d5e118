import { Input, InputField } from '@gluestack-ui/themed';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { Field } from '@/components/Field';
import { Icon, type IconName } from '@/components/Icon';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { fontFamilies } from '@/theme/typography';

const LINE_HEIGHT = 22;
// iOS draws the caret in this colour and lightens it for a selection. Android uses it unchanged.
const SELECTION_COLOR = Platform.OS === 'ios' ? colors.accent : colors.accentBorder;

// Gluestack declares the ref as the input's props, but forwards the TextInput instance.
const TypedInputField = InputField as unknown as ComponentType<
  TextInputProps & { ref?: Ref<TextInput> }
>;

/** `maxLength` is omitted because it silently truncates pasted text. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field or a composer. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  isDisabled?: boolean;
  /** With `multiline`, the field grows from `minLines` to `maxLines` and then scrolls. */
  minLines?: number;
  maxLines?: number;
  ref?: Ref<TextInput>;
}

function calculateInputHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * spacing.md;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  isDisabled = false,
  minLines = 3,
  maxLines = 8,
  ...inputProps
}: TextFieldProps): ReactElement {
  const heightRange = {
    minHeight: calculateInputHeight(minLines),
    maxHeight: calculateInputHeight(Math.max(minLines, maxLines)),
  };

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Input isInvalid={Boolean(error)} isDisabled={isDisabled}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <TypedInputField
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionColor={SELECTION_COLOR}
          selectionHandleColor={colors.accent}
          style={[styles.input, inputProps.multiline && [styles.multiline, heightRange]]}
          {...inputProps}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </Input>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The surrounding border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  trailing: { marginRight: spacing.xs },
});
