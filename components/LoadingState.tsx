import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { VStack } from '@/components/VStack';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <VStack
      accessible
      role="progressbar"
      aria-label={message ?? getText('common.loading')}
      gap="md"
      align="center"
      justify="center"
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      {message !== undefined && (
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
});
