import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ChipGroup';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { VStack } from '@/components/VStack';
import { FUNCTION_FOCUS_AREAS, INDUSTRY_FOCUS_AREAS, PRACTICE_AREAS } from '@/content/career/areas';
import { toggleItem } from '@/domain/forms/toggleItem';
import { addArea } from '@/domain/onboarding/areas';
import type { Profession } from '@/domain/profile/schemas';
import { KNOWN_AREAS, type ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

interface AreaGroup {
  name: 'practice' | 'function' | 'industry' | 'custom';
  areas: readonly string[];
}

const GROUPS_BY_PROFESSION: Record<Profession, AreaGroup[]> = {
  lawyer: [{ name: 'practice', areas: PRACTICE_AREAS }],
  consultant: [
    { name: 'function', areas: FUNCTION_FOCUS_AREAS },
    { name: 'industry', areas: INDUSTRY_FOCUS_AREAS },
  ],
};

function listAreaGroups(profession: Profession | null, selectedAreas: string[]): AreaGroup[] {
  const groups = profession ? GROUPS_BY_PROFESSION[profession] : [];
  const listedAreas = groups.flatMap((group) => group.areas);
  const customAreas = selectedAreas.filter((area) => !listedAreas.includes(area));
  return customAreas.length === 0 ? groups : [...groups, { name: 'custom', areas: customAreas }];
}

/** A lawyer's practice areas or a consultant's focus areas. */
export function AreasField({ form }: { form: ProfileForm }): ReactElement {
  const profession = useWatch({ control: form.control, name: 'profession' });
  const areas = useProfileField(form, 'areas');
  const typedArea = useProfileField(form, 'typedArea');

  async function addTypedArea(): Promise<void> {
    if (await form.trigger('typedArea')) {
      areas.setValue(addArea(areas.value, typedArea.value, KNOWN_AREAS));
      typedArea.setValue('');
    }
  }

  return (
    <VStack gap="md">
      <FieldError message={areas.error} />
      {listAreaGroups(profession, areas.value).map((group) => (
        <ChipGroup
          key={group.name}
          label={getText(`onboarding.areas.groups.${group.name}`)}
          isLabelHidden={group.name === 'practice'}
          options={group.areas.map((area) => ({ value: area, label: area }))}
          selected={areas.value}
          onSelect={(area) => areas.setValue(toggleItem(areas.value, area))}
        />
      ))}
      <TextField
        label={getText('onboarding.areas.typedLabel')}
        returnKeyType="done"
        value={typedArea.value}
        error={typedArea.error}
        onChangeText={typedArea.setValue}
        onSubmitEditing={addTypedArea}
        trailing={
          <IconButton
            icon="add"
            color="accent"
            accessibilityLabel={getText('onboarding.areas.add')}
            isDisabled={typedArea.value.trim() === ''}
            onPress={addTypedArea}
          />
        }
      />
    </VStack>
  );
}
