import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { translate } from '@/i18n/translate';

/** Shown beside an AI reply whose `isCrisisDetected` flag is set. */
export function CrisisSupportCard(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card tone="info" title={translate('burnout.crisis.title')}>
      <AppText>{translate('burnout.crisis.message')}</AppText>
      <Button
        variant="secondary"
        icon="heart-outline"
        label={translate('burnout.support.open')}
        onPress={() => navigation.navigate('Support')}
      />
    </Card>
  );
}
