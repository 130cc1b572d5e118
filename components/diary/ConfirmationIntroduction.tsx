import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { VStack } from '@/components/VStack';
import { useSession } from '@/context/SessionContext';
import { BURNOUT_FACTORS } from '@/domain/burnout/burnoutScore';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAnalysisAvailability } from '@/hooks/diary/useAnalysisAvailability';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

/** Says where the sliders' values came from, and which of them the user still has to set. */
export function ConfirmationIntroduction({ entry }: { entry: DiaryEntry }): ReactElement {
  const navigation = useAppNavigation();
  const { isDemo } = useSession();
  const availability = useAnalysisAvailability();
  const isAnalysed = entry.status === 'analysed';
  const missingFactorNames = BURNOUT_FACTORS.filter((factor) => entry[factor] === null).map(
    (factor) => getText(`burnout.factors.${factor}.name`).toLowerCase(),
  );

  return (
    <>
      {isDemo && !isAnalysed && <Banner tone="neutral" message={getText('diary.analysis.demo')} />}
      {!isAnalysed && availability === 'lapsed' && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={getText('diary.analysis.lapsed')}
          actionLabel={getText('billing.seePlans')}
          onAction={() => navigation.navigate('Paywall')}
        />
      )}
      <VStack gap="xxs">
        <AppText role="heading" variant="cardTitle">
          {getText('diary.confirmation.title')}
        </AppText>
        <AppText variant="secondary">
          {getText(`diary.confirmation.${isAnalysed ? 'analysedHint' : 'manualHint'}`)}
        </AppText>
        {isAnalysed && missingFactorNames.length > 0 && (
          <AppText variant="label" color="warning">
            {getText('diary.confirmation.notMentioned', {
              factors: missingFactorNames.join(', '),
            })}
          </AppText>
        )}
      </VStack>
    </>
  );
}
