import { GluestackUIProvider } from '@gluestack-ui/themed';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayQueueProvider } from '@/context/OverlayQueueContext';
import { colors } from '@/theme/colors';
import { gluestackConfig } from '@/theme/gluestackConfig';

/** The providers that the shared controls require. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
      {/* Preloading can flash the iOS keyboard over the splash screen. */}
      <KeyboardProvider preload={false}>
        <GluestackUIProvider config={gluestackConfig} colorMode="dark">
          <StatusBar style="light" />
          <OverlayQueueProvider>{children}</OverlayQueueProvider>
        </GluestackUIProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
});
