import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon, type IconName } from '@/components/Icon';

/** One item of a short list of facts or benefits. */
export function IconText({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <HStack gap="sm" align="flex-start">
      <Icon name={icon} color="accent" />
      <AppText variant="secondary" color="textPrimary" flex>
        {text}
      </AppText>
    </HStack>
  );
}
