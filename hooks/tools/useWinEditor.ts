import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { z } from 'zod/v3';

import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { resolveSkillIds } from '@/domain/promotion/evidence';
import { titleSchema } from '@/domain/records/fieldSchemas';
import { winSchema } from '@/domain/tools/schemas';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { selectSkillIdMap } from '@/store/promotion/evidenceSelectors';
import { saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import { addWin } from '@/store/tools/winThunks';

const optionalTitleSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(titleSchema.nullable());

const winFormSchema = winSchema
  .pick({ text: true, date: true, skillGapIds: true })
  .extend({ result: optionalTitleSchema, witness: optionalTitleSchema });

type WinFormValues = z.output<typeof winFormSchema>;

interface WinEditor {
  isNew: boolean;
  control: Control<z.input<typeof winFormSchema>, unknown, WinFormValues>;
  discardDialogProps: DiscardDialogProps;
  submitWin: () => void;
  deleteWin: () => void;
}

export function useWinEditor(): WinEditor {
  const params = useRouteParams<'WinEditor'>();
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const { showToast } = useToast();
  const today = useToday();
  const win = useAppSelector((state) => selectRecord(state, 'wins', params?.winId));
  const skillIdMap = useAppSelector(selectSkillIdMap);
  const [initialWin] = useState(win);

  const presetSkillIds = params?.skillGapId ? [params.skillGapId] : [];
  const { control, handleSubmit } = useZodForm(winFormSchema, {
    text: win?.text ?? params?.text ?? '',
    date: win?.date ?? params?.date ?? today,
    skillGapIds: win ? resolveSkillIds(win, skillIdMap) : presetSkillIds,
    result: win?.result ?? '',
    witness: win?.witness ?? '',
  });
  const { isDirty } = useFormState({ control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveWin(fields: WinFormValues): void {
    // A win that another device has deleted in the meantime is added again.
    if (win && initialWin) {
      dispatch(saveRecord('wins', win.id, pickChangedFields(initialWin, fields)));
    } else {
      dispatch(addWin({ ...fields, source: params?.source }));
    }
    showToast({ message: getText('tools.winEditor.saved') });
  }

  function deleteWin(): void {
    const message = getText('tools.winEditor.deleted');
    if (win) deleteWithUndo({ collection: 'wins', id: win.id, message });
  }

  return {
    isNew: win === null,
    control,
    discardDialogProps,
    submitWin: handleSubmit((fields) => commitAndClose(() => saveWin(fields))),
    deleteWin: () => commitAndClose(deleteWin),
  };
}
