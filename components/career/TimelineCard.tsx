import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { spacing } from '@/theme/spacing';

export function TimelineCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The markers' touch targets supply the rest of the padding.
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.xs },
});
