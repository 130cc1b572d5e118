import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { setWellbeingConsent } from '@/store/profile/profileThunks';

import { EntryLayout } from './EntryLayout';

/** Without the wellbeing consent, an unconfirmed entry can be read and deleted but not scored. */
export function EntryWithoutConsent({ entry }: { entry: DiaryEntry }): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <EntryLayout entry={entry}>
      <Banner
        tone="neutral"
        icon="pulse-outline"
        title={getText('privacy.consents.wellbeing.grantTitle')}
        message={getText('onboarding.wellbeing.consentDetail')}
        actionLabel={getText('onboarding.wellbeing.consent')}
        onAction={() => dispatch(setWellbeingConsent(true))}
      />
    </EntryLayout>
  );
}
