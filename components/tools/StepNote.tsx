import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { NoteKindLabel } from '@/components/tools/NoteKindLabel';
import type { CoachStep } from '@/domain/coach/schemas';
import { getText } from '@/i18n/getText';
import type { Tone } from '@/theme/colors';

const TONE_BY_STATE: Partial<Record<CoachStep['state'], Tone>> = {
  scheduled: 'accent',
  done: 'success',
};

export function StepNote({ step }: { step: CoachStep }): ReactElement {
  return (
    <Card gap="xs">
      <NoteKindLabel kind="step" isAiGenerated={step.provenance === 'ai'}>
        <Badge
          label={getText(`tools.notes.stepStates.${step.state}`)}
          tone={TONE_BY_STATE[step.state]}
        />
      </NoteKindLabel>
      <AppText>{step.text}</AppText>
      {step.rationale !== '' && <AppText variant="secondary">{step.rationale}</AppText>}
    </Card>
  );
}
