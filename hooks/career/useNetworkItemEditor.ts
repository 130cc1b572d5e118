import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { networkItemFormSchema } from '@/domain/career/formSchemas';
import type { NetworkItem } from '@/domain/career/schemas';
import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { addNetworkItem } from '@/store/career/networkItemThunks';
import { saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';

import type { RecordEditor } from './recordEditor';

export function useNetworkItemEditor(
  networkItemId: string | undefined,
): RecordEditor<NetworkItem, Pick<NetworkItem, 'text'>> {
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const storedItem = useAppSelector((state) => selectRecord(state, 'networkItems', networkItemId));
  const [item] = useState(storedItem);

  const form = useZodForm(networkItemFormSchema, { text: item?.text ?? '' });
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveAndClose(fields: Pick<NetworkItem, 'text'>): void {
    if (item && storedItem) {
      commitAndClose(() =>
        dispatch(saveRecord('networkItems', item.id, pickChangedFields(item, fields))),
      );
    } else {
      commitAndClose(() => dispatch(addNetworkItem(fields.text)));
    }
  }

  function deleteAndClose({ id }: NetworkItem): void {
    const message = getText('career.network.deleted');
    commitAndClose(() => deleteWithUndo({ collection: 'networkItems', id, message }));
  }

  return {
    record: item,
    control: form.control,
    discardDialogProps,
    submitForm: form.handleSubmit(saveAndClose),
    deleteAndClose,
  };
}
