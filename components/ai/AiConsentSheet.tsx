import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { QuickAddClientField } from '@/components/privacy/QuickAddClientField';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useQuickAddClient } from '@/hooks/privacy/useQuickAddClient';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { setAiConsent } from '@/store/profile/profileThunks';
import { selectRecords } from '@/store/records/recordSelectors';

interface AiConsentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the decision is saved. Not called when the sheet is dismissed. */
  onDecided?: (isGranted: boolean) => void;
  /** Called once the sheet has gone, with or without a decision. */
  onClosed?: () => void;
}

export function AiConsentSheet({
  isOpen,
  onClose,
  onDecided,
  onClosed,
}: AiConsentSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { config } = useServices();
  const { isDemo } = useSession();
  const clientCount = useAppSelector((state) => selectRecords(state, 'clients').length);
  const quickAdd = useQuickAddClient();
  const { name, hasTypedName, submitName } = quickAdd;

  function saveDecision(isGranted: boolean): void {
    // A name that is typed but not yet added must be protected before the first request.
    if (hasTypedName && !submitName(name)) return;
    dispatch(setAiConsent(isGranted));
    onClose();
    onDecided?.(isGranted);
  }

  const footer = isDemo ? (
    <Banner tone="neutral" message={getText('ai.consent.demo')} />
  ) : (
    <>
      <Button label={getText('ai.consent.grant')} onPress={() => saveDecision(true)} />
      <Button
        variant="neutral"
        label={getText('ai.consent.decline')}
        onPress={() => saveDecision(false)}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={getText('ai.consent.title')}
      description={getText('ai.consent.description', { provider: config.aiProviderName })}
      onClose={onClose}
      onClosed={onClosed}
      footer={footer}
    >
      <IconText icon="paper-plane-outline" text={getText('ai.consent.sent')} />
      <IconText icon="shield-checkmark-outline" text={getText('ai.consent.kept')} />
      <QuickAddClientField
        quickAdd={quickAdd}
        label={getText('ai.consent.clientLabel')}
        placeholder={getText('ai.consent.clientPlaceholder')}
        hint={
          clientCount > 0
            ? getText('ai.consent.clientCount', { count: clientCount })
            : getText('ai.consent.noClients')
        }
        addButtonLabel={getText('ai.consent.addClient')}
      />
      <AppText variant="caption">{getText('ai.consent.footnote')}</AppText>
    </Sheet>
  );
}
