import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme/spacing';

/** Stacks `PromptCard`s, or puts them in one scrolling row in a short window. */
export function PromptList({ children }: PropsWithChildren): ReactElement {
  const isShortWindow = useIsShortWindow();
  const rowRef = useRef<ScrollView>(null);

  if (!isShortWindow) return <View>{children}</View>;

  return (
    <ScrollView
      ref={rowRef}
      horizontal
      // A new prompt can be the first one, which a scrolled row would hide.
      onContentSizeChange={() => rowRef.current?.scrollTo({ x: 0, animated: false })}

      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row extends to the screen's edges, so that the next card shows in the margin.
  row: { flexGrow: 0, marginHorizontal: -spacing.md },
  rowContent: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
});
