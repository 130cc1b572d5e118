import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { type ConcernItem, concernItemSchema } from '@/domain/tools/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { getText } from '@/i18n/getText';
import { getValidationMessage } from '@/i18n/validationMessages';
import { addConcernItem } from '@/store/tools/concernThunks';

/** Adds an item to one list of this month's sheet. */
export function ConcernComposer({ list }: Pick<ConcernItem, 'list'>): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useDraft(`concernSheet/${list}`);
  const isBlank = text.trim() === '';
  const error = isBlank ? undefined : getValidationMessage(concernItemSchema.shape.text, text);

  function submitItem(): void {
    if (isBlank || error) {
      Keyboard.dismiss();
      return;
    }
    dispatch(addConcernItem(list, text));
    setText('');
  }

  return (
    <TextField
      label={getText(`tools.concerns.lists.${list}.fieldLabel`)}
      placeholder={getText(`tools.concerns.lists.${list}.fieldLabel`)}
      isLabelHidden
      value={text}
      error={error}
      returnKeyType="done"
      submitBehavior="submit"
      onChangeText={setText}
      onSubmitEditing={submitItem}
      trailing={
        <IconButton
          icon="add"
          variant={isBlank ? 'plain' : 'accent'}
          accessibilityLabel={getText(`tools.concerns.lists.${list}.addLabel`)}
          isDisabled={isBlank || error !== undefined}
          onPress={submitItem}
        />
      }
    />
  );
}
