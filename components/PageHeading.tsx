import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { VStack } from '@/components/VStack';

/** The large heading of a screen that asks for one thing. */
export function PageHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <VStack gap="xs">
      <AppText role="heading" variant="hero">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </VStack>
  );
}
