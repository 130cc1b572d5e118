import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { IconTile } from '@/components/IconTile';
import { VStack } from '@/components/VStack';
import { getLevelLabel } from '@/content/career/ladders';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/store/profile/profileSelectors';

export function ProfileSummaryCard(): ReactElement {
  const { auth } = useServices();
  const { currentLevel, country } = useAppSelector(selectProfile);
  const email = auth.getEmail();

  return (
    <Card>
      <HStack gap="sm">
        <IconTile icon="person" size={52} color="onAccent" fill="accent" />
        <VStack gap="none" flex>
          <AppText variant="cardTitle">{getLevelLabel(currentLevel, country)}</AppText>
          {email !== null && (
            <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          )}
        </VStack>
      </HStack>
    </Card>
  );
}
