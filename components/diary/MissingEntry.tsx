import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { getText } from '@/i18n/getText';

export function MissingEntry(): ReactElement {
  return (
    <Screen leading="back" title={getText('diary.title')}>
      <EmptyState
        icon="document-outline"
        title={getText('diary.entry.missingTitle')}
        message={getText('diary.entry.missingMessage')}
      />
    </Screen>
  );
}
