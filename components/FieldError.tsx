import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <HStack gap="xxs">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="secondary" color="danger" flex>
        {message}
      </AppText>
    </HStack>
  );
}
