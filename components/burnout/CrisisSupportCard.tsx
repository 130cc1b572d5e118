import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

/** Shown beside an AI reply whose `isCrisisDetected` flag is set. */
export function CrisisSupportCard(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card tone="info" title={getText('burnout.crisis.title')}>
      <AppText>{getText('burnout.crisis.message')}</AppText>
      <Button
        variant="secondary"
        icon="heart-outline"
        label={getText('burnout.support.open')}
        onPress={() => navigation.navigate('Support')}
      />
    </Card>
  );
}
