import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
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
  const navigation = useAppNavigation();
  const hasConsent = useAppSelector(selectHasWellbeingConsent);
  if (hasConsent) return children;

  return (
    <Screen
      leading="close"
      title={title}
      footer={
        <>
          <Button
            label={translate('onboarding.wellbeing.consent')}
            onPress={() => dispatch(setWellbeingConsent(true))}
          />
          <Button variant="ghost" label={translate('common.notNow')} onPress={navigation.goBack} />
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
