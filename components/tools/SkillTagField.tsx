import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

interface SkillTagFieldProps {
  skillGapIds: string[];
  error?: string;
  onChange: (skillGapIds: string[]) => void;
}

/** Renders nothing until the user has a plan. */
export function SkillTagField({
  skillGapIds,
  error,
  onChange,
}: SkillTagFieldProps): ReactElement | null {
  const skillGaps = useAppSelector((state) => selectPlanSkillGaps(state));
  if (skillGaps.length === 0) return null;

  function toggleSkill(id: string): void {
    onChange(
      skillGapIds.includes(id)
        ? skillGapIds.filter((otherId) => otherId !== id)
        : [...skillGapIds, id],
    );
  }

  return (
    <ChipGroup
      label={getText('tools.winEditor.skillsLabel')}
      hint={getText('tools.winEditor.skillsHint')}
      options={skillGaps.map(({ id, skill }) => ({ value: id, label: skill }))}
      selected={skillGapIds}
      error={error}
      onSelect={toggleSkill}
    />
  );
}
