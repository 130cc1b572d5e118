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
import { translate } from '@/i18n/translate';
import { selectRequestLog } from '@/store/ai/aiSelectors';
import { MAX_REQUEST_LOG_ENTRY_COUNT, requestLogCleared } from '@/store/ai/requestLogSlice';

export function RequestLogScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectRequestLog);
  const { isDemo } = useSession();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  if (entries.length === 0) {
    return (
      <Screen leading="back" title={translate('privacy.requestLog.title')}>
        <EmptyState
          icon="receipt-outline"
          title={translate('privacy.requestLog.emptyTitle')}
          message={translate(
            isDemo ? 'privacy.requestLog.demoMessage' : 'privacy.requestLog.emptyMessage',
          )}
        />
      </Screen>
    );
  }

  return (
    <Screen
      leading="back"
      title={translate('privacy.requestLog.title')}
      isScrollable={false}
      actions={
        <DeleteButton
          accessibilityLabel={translate('privacy.requestLog.clear')}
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
            {translate('privacy.requestLog.intro', { limit: MAX_REQUEST_LOG_ENTRY_COUNT })}
          </AppText>
        }
        renderItem={({ item: entry }) => <RequestLogCard entry={entry} />}
      />
      <ConfirmDialog
        isOpen={isClearDialogOpen}
        isDestructive
        title={translate('privacy.requestLog.clearTitle')}
        message={translate('privacy.requestLog.clearMessage')}
        confirmLabel={translate('privacy.requestLog.confirmClear')}
        onClose={() => setIsClearDialogOpen(false)}
        onConfirm={() => dispatch(requestLogCleared())}
      />
    </Screen>
  );
}
