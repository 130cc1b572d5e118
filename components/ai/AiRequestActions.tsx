import { type ReactElement, useState } from 'react';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { Button } from '@/components/Button';
import { HStack } from '@/components/HStack';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import type { AiRequestKey } from '@/store/ai/aiRequest';
import { removeAiRequest, retryAiRequests } from '@/store/ai/aiSlice';

export type AiRequestActionName = 'consent' | 'renew' | 'retry' | 'edit' | 'discard';

export interface AiRequestProps extends AiRequestKey {
  onEdit: () => void;
  /** Defaults to removing the request from the queue. */
  onDiscard?: () => void;
}

export function AiRequestActions({
  actionNames,
  kind,
  recordId,
  onEdit,
  onDiscard,
}: AiRequestProps & { actionNames: AiRequestActionName[] }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  const actions: Record<AiRequestActionName, { label: string; onPress: () => void }> = {
    consent: { label: getText('ai.actions.choose'), onPress: () => setIsConsentOpen(true) },
    renew: { label: getText('ai.actions.renew'), onPress: () => navigation.navigate('Paywall') },
    retry: { label: getText('common.retry'), onPress: () => dispatch(retryAiRequests()) },
    edit: {
      label: getText(kind === 'coachStep' ? 'ai.actions.writeStep' : 'common.edit'),
      onPress: onEdit,
    },
    discard: {
      label: getText('ai.actions.discard'),
      onPress: onDiscard ?? (() => dispatch(removeAiRequest({ kind, recordId }))),
    },
  };

  return (
    <HStack wrap>
      {actionNames.map((name, index) => (
        <Button
          key={name}
          size="compact"
          variant={index === 0 ? 'secondary' : 'ghost'}
          {...actions[name]}
        />
      ))}
      <AiConsentSheet isOpen={isConsentOpen} onClose={() => setIsConsentOpen(false)} />
    </HStack>
  );
}
