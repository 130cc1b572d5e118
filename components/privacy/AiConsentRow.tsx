import { type ReactElement, useState } from 'react';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/store/profile/profileSelectors';
import { setAiConsent } from '@/store/profile/profileThunks';

import { ConsentRow } from './ConsentRow';

export function AiConsentRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { aiConsentStatus, aiConsentAt } = useAppSelector(selectProfile);
  const [isRequestOpen, setIsRequestOpen] = useState(false);

  return (
    <>
      <ConsentRow
        kind="ai"
        icon="sparkles-outline"
        grantedAt={aiConsentStatus === 'granted' ? aiConsentAt : null}
        onRequestGrant={() => setIsRequestOpen(true)}
        onWithdraw={() => dispatch(setAiConsent(false))}
      />
      <AiConsentSheet isOpen={isRequestOpen} onClose={() => setIsRequestOpen(false)} />
    </>
  );
}
