import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProvenanceRow } from '@/components/coach/ProvenanceRow';
import { HStack } from '@/components/HStack';
import type { IconName } from '@/components/Icon';
import type { AnsweredStep, FollowUpAnswer } from '@/domain/coach/stepLifecycle';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { Tone } from '@/theme/colors';

const BADGE_BY_ANSWER: Record<FollowUpAnswer, { icon: IconName; tone: Tone }> = {
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  partly: { icon: 'contrast-outline', tone: 'info' },
  no_time: { icon: 'time-outline', tone: 'neutral' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'neutral' },
};

export function PastStepCard({ step }: { step: AnsweredStep }): ReactElement {
  return (
    <Card gap="xs">
      <HStack justify="space-between">
        <Badge {...BADGE_BY_ANSWER[step.state]} label={getText(`coach.outcomes.${step.state}`)} />
        <AppText variant="caption">{formatDuration(step.minutes)}</AppText>
      </HStack>
      <AppText selectable>{step.text}</AppText>
      <ProvenanceRow record={step} />
    </Card>
  );
}
