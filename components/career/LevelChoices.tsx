import type { ReactElement } from 'react';

import { ChoiceCard } from '@/components/ChoiceCard';
import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import type { Level } from '@/content/career/ladders';

interface LevelChoicesProps {
  title: string;
  levels: Level[];
  selectedLevelId: string;
  onSelect: (levelId: string) => void;
}

export function LevelChoices({
  title,
  levels,
  selectedLevelId,
  onSelect,
}: LevelChoicesProps): ReactElement {
  return (
    <VStack role="radiogroup" aria-label={title}>
      <SectionHeader title={title} />
      {levels.map(({ id, label, hint }) => (
        <ChoiceCard
          key={id}
          title={label}
          description={hint}
          isSelected={id === selectedLevelId}
          onPress={() => onSelect(id)}
        />
      ))}
    </VStack>
  );
}
