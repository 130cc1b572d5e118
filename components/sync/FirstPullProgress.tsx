import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { VStack } from '@/components/VStack';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatNumber } from '@/i18n/format';
import { translate } from '@/i18n/translate';
import { colors } from '@/theme/colors';
import { sizes } from '@/theme/spacing';

export function FirstPullProgress(): ReactElement {
  const { documentCount, completedRatio } = useAppSelector(
    (state) => state.syncStatus.firstPullProgress,
  );

  return (
    <EmptyState
      icon="cloud-download-outline"
      title={translate('sync.firstPull.title')}
      message={translate('sync.firstPull.message')}
    >
      <VStack style={styles.progress}>
        {documentCount === 0 ? (
          <ActivityIndicator aria-label={translate('common.loading')} color={colors.accent} />
        ) : (
          <>
            <ProgressBar
              ratio={completedRatio}
              accessibilityLabel={translate('sync.firstPull.progressLabel')}
            />
            <AppText variant="secondary" align="center">
              {translate('sync.firstPull.progress', {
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
