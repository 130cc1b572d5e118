import {
  Actionsheet,
  ActionsheetBackdrop,
  ActionsheetContent,
  ActionsheetDragIndicator,
  ActionsheetDragIndicatorWrapper,
} from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { SheetScrollView } from '@/components/SheetScrollView';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

const ENTRY_OFFSET = 120;

export interface SheetModalProps {
  title: string;
  description?: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Pass false when the child is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Pass false when `onClose` may keep the sheet open: a completed drag cannot be reversed. */
  isDraggable?: boolean;
  children?: ReactNode;
}

/** The open state of `Sheet`. A native modal keeps React contexts and covers modal screens. */
export function SheetModal({
  title,
  description,
  onClose,
  footer,
  isScrollable = true,
  isDraggable = true,
  children,
}: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const animationProps = { initial: { y: isMotionReduced ? 0 : ENTRY_OFFSET }, animate: { y: 0 } };
  const Header = isDraggable ? ActionsheetDragIndicatorWrapper : View;
  const body = (
    <>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      {children}
    </>
  );

  return (
    <Actionsheet isOpen useRNModal onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <ActionsheetBackdrop />
        <View style={styles.container}>
          <ActionsheetContent
            {...animationProps}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom }]}
          >
            <Header>
              <ActionsheetDragIndicator />
              <HStack style={styles.titleRow}>
                <AppText role="heading" variant="cardTitle" flex>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  accessibilityLabel={getText('common.close')}
                  onPress={onClose}
                />
              </HStack>
            </Header>
            {isScrollable ? (
              <SheetScrollView contentStyle={styles.body}>{body}</SheetScrollView>
            ) : (
              <View style={[styles.body, styles.staticBody]}>{body}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </ActionsheetContent>
        </View>
      </KeyboardAvoidingView>
    </Actionsheet>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  // Anchored to the bottom edge, so that the sheet follows the keyboard and its own height.
  content: { position: 'absolute', right: 0, bottom: 0, left: 0, maxHeight: '100%' },
  titleRow: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.xxs },
  body: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  staticBody: { flexShrink: 1 },
  footer: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
});
