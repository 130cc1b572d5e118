import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import type { ReviewFormValues } from '@/domain/career/formSchemas';
import { isMilestoneUnfinished } from '@/domain/career/milestones';
import { MAX_MILESTONE_COUNT } from '@/domain/career/schemas';
import { toggleItem } from '@/domain/forms/toggleItem';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanMilestones } from '@/store/career/careerSelectors';

export function MilestonesStep({ control }: { control: Control<ReviewFormValues> }): ReactElement {
  const milestones = useAppSelector(selectPlanMilestones);
  const { field: completedIds } = useController({ control, name: 'completedMilestoneIds' });
  const { fields, append, remove } = useFieldArray({ control, name: 'newMilestones' });
  const unfinishedMilestones = milestones.filter(isMilestoneUnfinished);

  return (
    <>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`newMilestones.${index}.title`}
          label={getText('career.review.newMilestone', { number: index + 1 })}
          placeholder={getText('career.milestoneEditor.titlePlaceholder')}
          trailing={
            <IconButton
              icon="close"
              accessibilityLabel={getText('career.review.removeNewMilestone', {
                number: index + 1,
              })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {milestones.length + fields.length < MAX_MILESTONE_COUNT && (
        <Button
          variant="neutral"
          icon="add"
          label={getText('career.milestones.add')}
          onPress={() => append({ title: '' })}
        />
      )}
      {unfinishedMilestones.length > 0 && (
        <Card leadIn={getText('career.review.closeMilestones')} gap="xxs">
          {unfinishedMilestones.map(({ id, title, criterion, status }) => (
            <Checkbox
              key={id}
              label={title}
              description={status === 'active' && criterion !== '' ? criterion : undefined}
              isChecked={completedIds.value.includes(id)}
              onChange={() => completedIds.onChange(toggleItem(completedIds.value, id))}
            />
          ))}
        </Card>
      )}
    </>
  );
}
