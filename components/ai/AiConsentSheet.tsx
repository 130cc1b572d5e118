import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useQuickAddClient } from '@/hooks/privacy/useQuickAddClient';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
  const { name, errorMessage, changeName, submitName } = useQuickAddClient();
  const hasTypedName = name.trim() !== '';

  function saveDecision(isGranted: boolean): void {
    // A name that is typed but not yet added must be protected before the first request.
    if (hasTypedName && !submitName(name)) return;
    dispatch(setAiConsent(isGranted));
    onClose();
    onDecided?.(isGranted);
  }

  const footer = isDemo ? (
    <Banner tone="neutral" message={translate('ai.consent.demo')} />
  ) : (
    <>
      <Button label={translate('ai.consent.grant')} onPress={() => saveDecision(true)} />
      <Button
        variant="neutral"
        label={translate('ai.consent.decline')}
        onPress={() => saveDecision(false)}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={translate('ai.consent.title')}
      description={translate('ai.consent.description', { provider: config.aiProviderName })}
      onClose={onClose}
      onClosed={onClosed}
      footer={footer}
    >
      <IconText icon="paper-plane-outline" text={translate('ai.consent.sent')} />
      <IconText icon="shield-checkmark-outline" text={translate('ai.consent.kept')} />
      <TextField
        label={translate('ai.consent.clientLabel')}
        placeholder={translate('ai.consent.clientPlaceholder')}
        hint={
          clientCount > 0
            ? translate('ai.consent.clientCount', { count: clientCount })
            : translate('ai.consent.noClients')
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={name}
        error={errorMessage}
        onChangeText={changeName}
        onSubmitEditing={() => hasTypedName && submitName(name)}
        trailing={
          <IconButton
            icon="add-circle"
            color="accent"
            accessibilityLabel={translate('ai.consent.addClient')}
            isDisabled={!hasTypedName}
            onPress={() => submitName(name)}
          />
        }
      />
      <AppText variant="caption">{translate('ai.consent.footnote')}</AppText>
    </Sheet>
  );
}
