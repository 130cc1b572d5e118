import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import type { QuickAddClient } from '@/hooks/privacy/useQuickAddClient';

interface QuickAddClientFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'hint'> {
  quickAdd: QuickAddClient;
  addButtonLabel: string;
}

export function QuickAddClientField({
  quickAdd,
  addButtonLabel,
  ...fieldProps
}: QuickAddClientFieldProps): ReactElement {
  const { name, hasTypedName, errorMessage, changeName, submitName } = quickAdd;

  return (
    <TextField
      {...fieldProps}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={name}
      error={errorMessage}
      onChangeText={changeName}
      onSubmitEditing={() => hasTypedName && submitName(name)}
      trailing={
        <IconButton
          icon="add-circle"
          color="accent"
          accessibilityLabel={addButtonLabel}
          isDisabled={!hasTypedName}
          onPress={() => submitName(name)}
        />
      }
    />
  );
}
