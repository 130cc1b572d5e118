import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { IconTile } from '@/components/IconTile';
import { VStack } from '@/components/VStack';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

interface LockedCardProps {
  title: string;
  message: string;
}

/** Takes the place of a paid feature while the subscription has lapsed. */
export function LockedCard({ title, message }: LockedCardProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card>
      <HStack gap="sm" align="flex-start">
        <IconTile icon="lock-closed-outline" />
        <VStack gap="none" flex>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </VStack>
      </HStack>
      <Button
        label={getText('billing.seePlans')}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
