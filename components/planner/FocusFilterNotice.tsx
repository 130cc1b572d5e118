import type { ReactElement } from 'react';

import type { FocusFilter } from '@/hooks/planner/useAgenda';
import { translate } from '@/i18n/translate';

import { AgendaNotice } from './AgendaNotice';

export function FocusFilterNotice({
  isEnabled,
  taskCount,
  toggleFilter,
}: FocusFilter): ReactElement {
  const filterState = isEnabled ? 'enabled' : 'disabled';

  return (
    <AgendaNotice
      icon={isEnabled ? 'eye-off-outline' : 'eye-outline'}
      message={translate(`planner.focusFilter.${filterState}.message`, { count: taskCount })}
      actionLabel={translate(`planner.focusFilter.${filterState}.action`)}
      onAction={toggleFilter}
    />
  );
}
