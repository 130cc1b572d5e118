import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that failed to render. React itself logs the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={getText('common.renderError.title')}
          message={getText('common.renderError.message')}
          actionLabel={getText('common.retry')}
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: spacing.md, backgroundColor: colors.page },
});
