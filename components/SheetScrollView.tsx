import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/theme/spacing';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks the sheet. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    // Android's scroll view does this itself.
    if (Platform.OS !== 'ios' || contentRef.current === null) return;

    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const scrollOffset = top + height + spacing.xl - viewportHeight;
        if (scrollOffset > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
