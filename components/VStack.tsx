import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/theme/spacing';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

export function VStack({
  gap = 'sm',
  align,
  justify,
  flex = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };

  return <View style={[layout, flex && { flex: 1 }, style]} {...viewProps} />;
}
