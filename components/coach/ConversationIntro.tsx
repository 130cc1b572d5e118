import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { VStack } from '@/components/VStack';
import { getText } from '@/i18n/getText';

/** More compact than `EmptyState`, because it shares the screen with a card and the composer. */
export function ConversationIntro(): ReactElement {
  return (
    <VStack gap="xs" align="center">
      <Icon name="compass-outline" size={36} color="accent" />
      <AppText role="heading" variant="cardTitle" align="center">
        {getText('coach.intro.title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {getText('coach.intro.message')}
      </AppText>
    </VStack>
  );
}
