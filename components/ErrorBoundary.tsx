import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { translate } from '@/i18n/translate';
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
          title={translate('common.renderError.title')}
          message={translate('common.renderError.message')}
          actionLabel={translate('common.retry')}
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: spacing.md, backgroundColor: colors.page },
});
