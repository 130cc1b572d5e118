import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ConversationIntro } from '@/components/coach/ConversationIntro';
import { ConversationRow } from '@/components/coach/ConversationRow';
import { LIST_WINDOW_SIZE } from '@/components/Screen';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import type { ConversationItem } from '@/domain/coach/conversation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectConversation } from '@/store/coach/coachSelectors';
import { spacing } from '@/theme/spacing';

interface ConversationProps {
  /** Precedes today's items, so that it scrolls away as the user chats. */
  dayHeader?: ReactNode;
  /** Follow the newest item. */
  children?: ReactNode;
}

export function Conversation({ dayHeader, children }: ConversationProps): ReactElement {
  const today = useToday();
  const items = useAppSelector((state) => selectConversation(state, today));
  const firstItemOfToday = items.findLast((item) => item.day === today);
  const listRef = useRef<FlatList<ConversationItem>>(null);

  const newestRecord = items[0]?.record;
  const [initialCreatedAt] = useState(newestRecord?.createdAt ?? '');
  const isNewReply =
    newestRecord && newestRecord.provenance !== 'user' && newestRecord.createdAt > initialCreatedAt;
  useAnnouncement(isNewReply ? newestRecord.text : null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestRecord?.id]);

  // The list is inverted: its header is at the bottom of the screen, and its footer at the top.
  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label={getText('coach.conversationLabel')}
      data={items}
      renderItem={({ item }) => (
        <VStack>
          {item === firstItemOfToday && dayHeader}
          <ConversationRow item={item} />
        </VStack>
      )}
      ListHeaderComponent={
        <VStack>
          {!firstItemOfToday && dayHeader}
          {children}
        </VStack>
      }
      ListFooterComponent={items.length > 0 ? null : <ConversationIntro />}
      ListFooterComponentStyle={styles.intro}
      initialNumToRender={4}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  intro: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
});
