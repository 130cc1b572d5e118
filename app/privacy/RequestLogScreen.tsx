import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DeleteButton } from '@/components/DeleteButton';
import { EmptyState } from '@/components/EmptyState';
import { RequestLogCard } from '@/components/privacy/RequestLogCard';
import { listContentStyle, Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectRequestLog } from '@/store/ai/aiSelectors';
import { MAX_REQUEST_LOG_ENTRY_COUNT, requestLogCleared } from '@/store/ai/requestLogSlice';

export function RequestLogScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectRequestLog);
  const { isDemo } = useSession();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  if (entries.length === 0) {
    return (
      <Screen leading="back" title={getText('privacy.requestLog.title')}>
        <EmptyState
          icon="receipt-outline"
          title={getText('privacy.requestLog.emptyTitle')}
          message={getText(
            isDemo ? 'privacy.requestLog.demoMessage' : 'privacy.requestLog.emptyMessage',
          )}
        />
      </Screen>
    );
  }

  return (
    <Screen
      leading="back"
      title={getText('privacy.requestLog.title')}
      isScrollable={false}
      actions={
        <DeleteButton
          accessibilityLabel={getText('privacy.requestLog.clear')}
          onPress={() => setIsClearDialogOpen(true)}
        />
      }
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <AppText variant="secondary">
            {getText('privacy.requestLog.intro', { limit: MAX_REQUEST_LOG_ENTRY_COUNT })}
          </AppText>
        }
        renderItem={({ item: entry }) => <RequestLogCard entry={entry} />}
      />
      <ConfirmDialog
        isOpen={isClearDialogOpen}
        isDestructive
        title={getText('privacy.requestLog.clearTitle')}
        message={getText('privacy.requestLog.clearMessage')}
        confirmLabel={getText('privacy.requestLog.confirmClear')}
        onClose={() => setIsClearDialogOpen(false)}
        onConfirm={() => dispatch(requestLogCleared())}
      />
    </Screen>
  );
}
