import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { HStack } from '@/components/HStack';
import { getText } from '@/i18n/getText';

export function Wordmark({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  return (
    <HStack gap={isLarge ? 'sm' : 'xs'}>
      <BrandMark size={isLarge ? 40 : 22} />
      <AppText variant={isLarge ? 'display' : 'cardTitle'}>{getText('common.appName')}</AppText>
    </HStack>
  );
}
