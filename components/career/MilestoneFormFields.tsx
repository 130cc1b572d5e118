import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ChipGroup } from '@/components/ChipGroup';
import { DateField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import type { MilestoneFormValues } from '@/domain/career/formSchemas';
import { toggleItem } from '@/domain/forms/toggleItem';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

interface MilestoneFormFieldsProps {
  control: Control<MilestoneFormValues>;
  canActivate: boolean;
}

export function MilestoneFormFields({
  control,
  canActivate,
}: MilestoneFormFieldsProps): ReactElement {
  const skillGaps = useAppSelector(selectPlanSkillGaps);
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: skills } = useController({ control, name: 'skills' });
  const { field: shouldActivate } = useController({ control, name: 'shouldActivate' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={getText('career.milestoneEditor.title')}
        placeholder={getText('career.milestoneEditor.titlePlaceholder')}
        multiline
        minLines={1}
        submitBehavior="blurAndSubmit"
      />
      <FormTextField
        control={control}
        name="criterion"
        label={getText('career.milestoneEditor.criterion')}
        hint={getText('career.milestoneEditor.criterionHint')}
        multiline
      />
      <DateField
        label={getText('career.milestoneEditor.dueDate')}
        value={dueDate.value}
        onChange={dueDate.onChange}
        onClear={() => dueDate.onChange(null)}
      />
      {canActivate && (
        <RowGroup>
          <SwitchRow
            title={getText('career.milestoneEditor.activate')}
            subtitle={getText('career.milestoneEditor.activateHint')}
            isOn={shouldActivate.value}
            onChange={shouldActivate.onChange}
          />
        </RowGroup>
      )}
      {skillGaps.length > 0 && (
        <ChipGroup
          label={getText('career.milestoneEditor.skills')}
          options={skillGaps.map(({ skill }) => ({ value: skill, label: skill }))}
          selected={skills.value}
          onSelect={(skill) => skills.onChange(toggleItem(skills.value, skill))}
        />
      )}
    </>
  );
}
