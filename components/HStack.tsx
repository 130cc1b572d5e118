import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { StackProps } from '@/components/VStack';
import { spacing } from '@/theme/spacing';

interface HStackProps extends StackProps {
  wrap?: boolean;
}

export function HStack({
  gap = 'xs',
  align = 'center',
  justify,
  flex = false,
  wrap = false,
  style,
  ...viewProps
}: HStackProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layout, flex && { flex: 1 }, style]} {...viewProps} />;
}
