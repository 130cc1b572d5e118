import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { z } from 'zod/v3';

import { useToday } from '@/context/ClockContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { resolveSkillIds } from '@/domain/promotion/evidence';
import { titleSchema } from '@/domain/records/fieldSchemas';
import { winSchema } from '@/domain/tools/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { type DiscardDialogProps, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { translate } from '@/i18n/translate';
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

type WinFields = z.output<typeof winFormSchema>;

interface WinEditor {
  isNew: boolean;
  control: Control<z.input<typeof winFormSchema>, unknown, WinFields>;
  discardDialogProps: DiscardDialogProps;
  submitWin: () => void;
  deleteWin: () => void;
}

export function useWinEditor(): WinEditor {
  const params = useRouteParams<'WinEditor'>();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const { showToast } = useToast();
  const { ids } = useServices();
  const today = useToday();
  const win = useAppSelector((state) => selectRecord(state, 'wins', params?.winId));
  const skillIdMap = useAppSelector(selectSkillIdMap);
  // Created once, so that a double tap on Save writes one record.
  const [newWinId] = useState(() => ids.createId());

  const presetSkillIds = params?.skillGapId ? [params.skillGapId] : [];
  const { control, handleSubmit } = useZodForm(winFormSchema, {
    text: win?.text ?? params?.text ?? '',
    date: win?.date ?? params?.date ?? today,
    skillGapIds: win ? resolveSkillIds(win, skillIdMap) : presetSkillIds,
    result: win?.result ?? '',
    witness: win?.witness ?? '',
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);

  function closeEditor(): void {
    guard.allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function saveWin(fields: WinFields): void {
    if (win) {
      // Only edited fields are saved, so that a change pulled from another device survives.
      const editedEntries = Object.entries(fields).filter(
        ([name]) => dirtyFields[name as keyof WinFields],
      );
      dispatch(saveRecord('wins', win.id, Object.fromEntries(editedEntries)));
    } else {
      dispatch(addWin({ ...fields, id: newWinId, source: params?.source }));
    }
    showToast({ message: translate('tools.winEditor.saved') });
    closeEditor();
  }

  function deleteWin(): void {
    if (win)
      deleteWithUndo({
        collection: 'wins',
        id: win.id,
        message: translate('tools.winEditor.deleted'),
      });
    closeEditor();
  }

  return {
    isNew: win === null,
    control,
    discardDialogProps: guard.dialogProps,
    submitWin: handleSubmit(saveWin),
    deleteWin,
  };
}
