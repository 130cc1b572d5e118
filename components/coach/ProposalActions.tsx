import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { AddToPlannerButton } from '@/components/coach/AddToPlannerButton';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { declineProposal } from '@/store/coach/stepThunks';

export function ProposalActions({ step }: { step: ActiveStep }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return (
    <VStack gap="xxs">
      <AddToPlannerButton step={step} />
      <HStack justify="space-evenly" wrap>
        <Button
          variant="ghost"
          size="compact"
          icon="refresh-outline"
          label={getText('coach.step.decline')}
          onPress={() => dispatch(declineProposal(step.id))}
        />
        <Button
          variant="ghost"
          size="compact"
          icon="create-outline"
          label={getText('common.edit')}
          accessibilityLabel={getText('coach.step.editLabel')}
          onPress={() => navigation.navigate('StepEditor', { stepId: step.id })}
        />
      </HStack>
    </VStack>
  );
}
