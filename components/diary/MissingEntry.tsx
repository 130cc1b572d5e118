import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { translate } from '@/i18n/translate';

export function MissingEntry(): ReactElement {
  return (
    <Screen leading="back" title={translate('diary.title')}>
      <EmptyState
        icon="document-outline"
        title={translate('diary.entry.missingTitle')}
        message={translate('diary.entry.missingMessage')}
      />
    </Screen>
  );
}
