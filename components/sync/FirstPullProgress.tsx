import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { VStack } from '@/components/VStack';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { sizes } from '@/theme/spacing';

export function FirstPullProgress(): ReactElement {
  const { documentCount, completedRatio } = useAppSelector(
    (state) => state.syncStatus.firstPullProgress,
  );

  return (
    <EmptyState
      icon="cloud-download-outline"
      title={getText('sync.firstPull.title')}
      message={getText('sync.firstPull.message')}
    >
      <VStack style={styles.progress}>
        {documentCount === 0 ? (
          <ActivityIndicator aria-label={getText('common.loading')} color={colors.accent} />
        ) : (
          <>
            <ProgressBar
              ratio={completedRatio}
              accessibilityLabel={getText('sync.firstPull.progressLabel')}
            />
            <AppText variant="secondary" align="center">
              {getText('sync.firstPull.progress', {
                count: documentCount,
                formattedCount: formatNumber(documentCount),
              })}
            </AppText>
          </>
        )}
      </VStack>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  // Keeps the title in position when the bar replaces the spinner.
  progress: { minHeight: sizes.button },
});
