import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectHasWellbeingConsent } from '@/store/profile/profileSelectors';
import { setWellbeingConsent } from '@/store/profile/profileThunks';

interface WellbeingConsentGateProps {
  title: string;
  /** A whole screen that stores wellbeing data. */
  children: ReactElement;
}

export function WellbeingConsentGate({ title, children }: WellbeingConsentGateProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isAgreed, setIsAgreed] = useState(false);
  const hasConsent = useAppSelector(selectHasWellbeingConsent);
  if (hasConsent) return children;

  return (
    <Screen
      leading="close"
      title={title}
      footer={
        <>
          <Checkbox
            label={getText('onboarding.wellbeing.consent')}
            isChecked={isAgreed}
            onChange={setIsAgreed}
          />
          <Button
            label={getText('common.continue')}
            isDisabled={!isAgreed}
            onPress={() => dispatch(setWellbeingConsent(true))}
          />
        </>
      }
    >
      <EmptyState
        icon="pulse-outline"
        title={getText('privacy.consents.wellbeing.grantTitle')}
        message={`${getText('onboarding.wellbeing.consentDetail')} ${getText('burnout.consentOptional')}`}
      />
      <AppText variant="caption" align="center">
        {getText('burnout.disclaimer')}
      </AppText>
    </Screen>
  );
}
