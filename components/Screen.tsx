import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DemoBanner } from '@/components/DemoBanner';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ScreenHeader';
import { PageSheetContext } from '@/context/PageSheetContext';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

// Keeps the rest of the focused field and its error message visible below the caret.
const CARET_CLEARANCE = 56;

/** The `contentContainerStyle` of a list inside a `Screen` with `isScrollable={false}`. */
export const listContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.sm,
  paddingTop: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingBottom: spacing.xl,
};

/** The `windowSize` of a long list. The default keeps 21 screenfuls of rows mounted. */
export const LIST_WINDOW_SIZE = 7;

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the title row, such as a search field or a progress bar. */
  header?: ReactNode;
  /** Pinned to the bottom, and kept above the keyboard. */
  footer?: ReactNode;
  /** Pass false for an unpadded body whose child scrolls itself. */
  isScrollable?: boolean;
  /** A new value remounts the scrolling body at its top. */
  scrollKey?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  sideMargin = 'md',
  scrollKey,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Defined only inside the tab navigator, whose bar already covers the bottom inset.
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isPageSheet = use(PageSheetContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const topInset = isPageSheet ? spacing.sm : insets.top;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const sidePadding = { paddingHorizontal: spacing[sideMargin] };

  return (
    // A SafeAreaView would apply its insets one frame after the screen appears.
    <View
      style={[
        styles.page,
        {
          paddingTop: topInset,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
        },
      ]}
    >
      <DemoBanner />
      <ScreenHeader {...headerProps} sideMargin={sideMargin} />
      {header ? <View style={[styles.header, sidePadding]}>{header}</View> : null}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            key={scrollKey}
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            style={styles.body}
            contentContainerStyle={[listContentStyle, styles.content, sidePadding]}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer ? (
            <KeyboardStickyView
              offset={{ opened: tabBarHeight ?? bottomInset }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, sidePadding]}
            >
              {footer}
            </KeyboardStickyView>
          ) : null}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
          <View style={styles.body}>{children}</View>
          {footer ? <View style={[styles.footer, sidePadding]}>{footer}</View> : null}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: { gap: spacing.xs, paddingVertical: spacing.sm, backgroundColor: colors.page },
});
