import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
            label={translate('onboarding.wellbeing.consent')}
            isChecked={isAgreed}
            onChange={setIsAgreed}
          />
          <Button
            label={translate('common.continue')}
            isDisabled={!isAgreed}
            onPress={() => dispatch(setWellbeingConsent(true))}
          />
        </>
      }
    >
      <EmptyState
        icon="pulse-outline"
        title={translate('privacy.consents.wellbeing.grantTitle')}
        message={`${translate('onboarding.wellbeing.consentDetail')} ${translate('burnout.consentOptional')}`}
      />
      <AppText variant="caption" align="center">
        {translate('burnout.disclaimer')}
      </AppText>
    </Screen>
  );
}
