import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DayCellGroupProps {
  accessibilityLabel: string;
  children: ReactNode;
}

export function DayCellGroup({ accessibilityLabel, children }: DayCellGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The largest gap that leaves seven 44-point cells on a screen 360 points wide.
  group: { flexDirection: 'row', gap: 3 },
});
