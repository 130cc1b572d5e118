import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { HStack } from '@/components/HStack';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/context/ToastContext';
import { type ConcernItem, concernItemSchema } from '@/domain/tools/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { saveRecord } from '@/store/records/recordActions';
import { addConcernItem, moveConcernItem } from '@/store/tools/concernThunks';

const itemFormSchema = concernItemSchema.pick({ text: true });

interface ConcernItemEditorProps {
  item: ConcernItem;
  isCurrentMonth: boolean;
  onClose: () => void;
}

export function ConcernItemEditor({
  item,
  isCurrentMonth,
  onClose,
}: ConcernItemEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const { showToast } = useToast();
  const { control, handleSubmit } = useZodForm(itemFormSchema, { text: item.text });
  const { isDirty } = useFormState({ control });

  function saveItem({ text }: Pick<ConcernItem, 'text'>): void {
    if (text !== item.text) dispatch(saveRecord('concernItems', item.id, { text }));
    onClose();
  }

  function moveItem(fields: Pick<ConcernItem, 'text'>): void {
    dispatch(moveConcernItem(item));
    saveItem(fields);
  }

  function copyItem({ text }: Pick<ConcernItem, 'text'>): void {
    dispatch(addConcernItem(item.list, text));
    showToast({ message: getText('tools.concerns.carriedOver') });
    onClose();
  }

  function deleteItem(): void {
    deleteWithUndo({
      collection: 'concernItems',
      id: item.id,
      message: getText('tools.concerns.deleted'),
    });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={getText(`tools.concerns.lists.${item.list}.title`)}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <HStack>
          <Button label={getText('common.remove')} variant="danger" flex onPress={deleteItem} />
          <Button label={getText('common.save')} flex onPress={handleSubmit(saveItem)} />
        </HStack>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={getText('tools.concerns.itemLabel')}
        isLabelHidden
        multiline
        minLines={2}
      />
      {isCurrentMonth ? (
        <Button
          label={getText(`tools.concerns.lists.${item.list}.moveLabel`)}
          icon="swap-vertical"
          variant="neutral"
          onPress={handleSubmit(moveItem)}
        />
      ) : (
        <Button
          label={getText('tools.concerns.carryOver')}
          icon="copy-outline"
          variant="neutral"
          onPress={handleSubmit(copyItem)}
        />
      )}
    </Sheet>
  );
}
