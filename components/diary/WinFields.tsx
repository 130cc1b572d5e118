import type { ReactElement } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import { MAX_DIARY_WIN_COUNT } from '@/domain/ai/contracts';
import type { DiaryConfirmation } from '@/domain/diary/diaryForms';
import { toggleItem } from '@/domain/forms/toggleItem';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

/** The wins to confirm. Each suggested skill is a chip that the user can switch off. */
export function WinFields({ control }: { control: Control<DiaryConfirmation> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'wins' });
  const skillGaps = useAppSelector(selectPlanSkillGaps);

  return (
    <VStack>
      <SectionHeader
        title={getText('diary.entry.wins')}
        actionLabel={
          fields.length < MAX_DIARY_WIN_COUNT ? getText('diary.confirmation.addWin') : undefined
        }
        actionIcon="add"
        onAction={() => append({ text: '', skillGapIds: [] })}
      />
      {fields.length === 0 && (
        <AppText variant="secondary">{getText('diary.confirmation.noWins')}</AppText>
      )}
      {fields.map(({ id: fieldId, skillGapIds: suggestedIds }, index) => (
        <VStack key={fieldId} gap="xs">
          <FormTextField
            control={control}
            name={`wins.${index}.text`}
            label={getText('diary.confirmation.win', { number: index + 1 })}
            placeholder={getText('diary.confirmation.winPlaceholder')}
            multiline
            minLines={2}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                accessibilityLabel={getText('diary.confirmation.removeWin', {
                  number: index + 1,
                })}
                onPress={() => remove(index)}
              />
            }
          />
          {suggestedIds.length > 0 && (
            <Controller
              control={control}
              name={`wins.${index}.skillGapIds`}
              render={({ field }) => (
                <ChipGroup
                  label={getText('diary.confirmation.skills', { number: index + 1 })}
                  isLabelHidden
                  options={skillGaps
                    .filter(({ id }) => suggestedIds.includes(id))
                    .map(({ id, skill }) => ({ value: id, label: skill }))}
                  selected={field.value}
                  onSelect={(id) => field.onChange(toggleItem(field.value, id))}
                />
              )}
            />
          )}
        </VStack>
      ))}
    </VStack>
  );
}
