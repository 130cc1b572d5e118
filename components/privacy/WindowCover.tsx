import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

/** An opaque layer above the whole window, including open modal screens, sheets and dialogs. */
export function WindowCover({ children }: { children: ReactNode }): ReactElement {
  const cover = <View style={styles.cover}>{children}</View>;

  // iOS cannot present a Modal from a view controller that is already presenting one.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{cover}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      backdropColor={colors.page}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {cover}
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page },
});
