import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon, type IconName } from '@/components/Icon';
import type { NoteCard } from '@/domain/tools/notes';
import { getText } from '@/i18n/getText';
import type { ColorName } from '@/theme/colors';

const APPEARANCE_BY_KIND: Record<NoteCard['kind'], { icon: IconName; color: ColorName }> = {
  win: { icon: 'trophy-outline', color: 'accent' },
  diary: { icon: 'book-outline', color: 'info' },
  step: { icon: 'footsteps-outline', color: 'textSecondary' },
};

interface NoteKindLabelProps {
  kind: NoteCard['kind'];
  isAiGenerated?: boolean;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

export function NoteKindLabel({
  kind,
  isAiGenerated = false,
  children,
}: NoteKindLabelProps): ReactElement {
  const { icon, color } = APPEARANCE_BY_KIND[kind];
  const label = getText(`tools.notes.kinds.${kind}`);

  return (
    <HStack>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="captionStrong" color={color} flex>
        {isAiGenerated ? getText('tools.notes.aiKind', { kind: label }) : label}
      </AppText>
      {children}
    </HStack>
  );
}
