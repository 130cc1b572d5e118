import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';
import { setWellbeingConsent } from '@/store/profile/profileThunks';

import { ConsentRow } from './ConsentRow';

/** Asks in Onboarding's words, because CONSENT_VERSION identifies one wording. */
export function WellbeingConsentRow(): ReactElement {
  const dispatch = useAppDispatch();
  const grantedAt = useAppSelector((state) => selectProfile(state).wellbeingConsentAt);
  const [isRequestOpen, setIsRequestOpen] = useState(false);

  return (
    <>
      <ConsentRow
        kind="wellbeing"
        icon="pulse-outline"
        grantedAt={grantedAt}
        onRequestGrant={() => setIsRequestOpen(true)}
        onWithdraw={() => dispatch(setWellbeingConsent(false))}
      />
      <ConfirmDialog
        isOpen={isRequestOpen}
        title={getText('privacy.consents.wellbeing.grantTitle')}
        message={getText('onboarding.wellbeing.consentDetail')}
        confirmLabel={getText('onboarding.wellbeing.consent')}
        onClose={() => setIsRequestOpen(false)}
        onConfirm={() => dispatch(setWellbeingConsent(true))}
      />
    </>
  );
}
