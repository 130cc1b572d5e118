import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  type AiRequestActionName,
  AiRequestActions,
  type AiRequestProps,
} from '@/components/ai/AiRequestActions';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { VStack } from '@/components/VStack';
import { useNow } from '@/context/ClockContext';
import {
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_DAILY_AI_CALL_COUNT,
  MAX_TRANSCRIPT_LENGTH,
} from '@/domain/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type AiRequestStatusName, selectAiRequestStatus } from '@/store/ai/aiSelectors';
import { colors } from '@/theme/colors';

const PRESENTATION_BY_STATUS: Record<
  Exclude<AiRequestStatusName, 'in_progress'>,
  { icon: IconName; actionNames: AiRequestActionName[] }
> = {
  unreachable: { icon: 'cloud-offline-outline', actionNames: [] },
  retrying: { icon: 'time-outline', actionNames: [] },
  consent_required: { icon: 'shield-outline', actionNames: ['consent'] },
  lapsed: { icon: 'lock-closed-outline', actionNames: ['renew'] },
  subscription_required: { icon: 'lock-closed-outline', actionNames: ['retry', 'renew'] },
  quota_exceeded: { icon: 'hourglass-outline', actionNames: ['retry', 'discard'] },
  model_failure: { icon: 'alert-circle-outline', actionNames: ['retry', 'edit', 'discard'] },
  too_long: { icon: 'alert-circle-outline', actionNames: ['edit', 'discard'] },
  invalid_request: { icon: 'alert-circle-outline', actionNames: ['edit', 'discard'] },
  no_different_step: { icon: 'create-outline', actionNames: ['edit', 'discard'] },
};

/** Says what a queued AI request is waiting for. Renders nothing when it is not queued. */
export function AiRequestStatus(props: AiRequestProps): ReactElement | null {
  const { kind, recordId } = props;
  const now = useNow();
  const status = useAppSelector((state) => selectAiRequestStatus(state, { kind, recordId }, now));

  if (status === null) return null;
  if (status === 'in_progress') {
    return (
      <Card>
        <HStack gap="sm" aria-live="polite">
          <ActivityIndicator color={colors.accent} />
          <AppText variant="secondary" flex>
            {getText(`ai.progress.${kind}`)}
          </AppText>
        </HStack>
      </Card>
    );
  }

  const { icon, actionNames } = PRESENTATION_BY_STATUS[status];
  const hasActions = actionNames.length > 0;
  const message = getText(`ai.status.${status}.message`, {
    dailyLimit: MAX_DAILY_AI_CALL_COUNT,
    lengthLimit: formatNumber(
      kind === 'analyseDiary' ? MAX_TRANSCRIPT_LENGTH : MAX_CHAT_MESSAGE_LENGTH,
    ),
  });

  return (
    <Card>
      <HStack gap="sm" align="flex-start" aria-live="polite">
        <IconTile icon={icon} color={hasActions ? 'warning' : 'textSecondary'} />
        <VStack gap="none" flex>
          <AppText variant="bodyStrong">{getText(`ai.status.${status}.title`)}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </VStack>
      </HStack>
      {hasActions && <AiRequestActions {...props} actionNames={actionNames} />}
    </Card>
  );
}
