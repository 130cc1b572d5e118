import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaywallContent } from '@/components/billing/PaywallContent';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Wordmark } from '@/components/Wordmark';
import { useIsSubscribed } from '@/hooks/billing/useIsSubscribed';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectHasEverSubscribed } from '@/store/billing/billingSelectors';
import { spacing } from '@/theme/spacing';

/** The root screen of a user who never subscribed, and a pushed screen for a lapsed one. */
export function PaywallScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hasEverSubscribed = useAppSelector(selectHasEverSubscribed);
  const isSubscribed = useIsSubscribed();
  const [wasLapsedOnOpen] = useState(hasEverSubscribed && !isSubscribed);

  // After a first purchase the navigator replaces this screen with Home.
  useEffect(() => {
    if (wasLapsedOnOpen && isSubscribed && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [wasLapsedOnOpen, isSubscribed, navigation]);

  if (!hasEverSubscribed) {
    return (
      <Screen>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        <PaywallContent />
      </Screen>
    );
  }
  return (
    <Screen title={getText('billing.title')} leading="back">
      {isSubscribed ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={getText('billing.active.title')}
          message={getText('billing.active.message')}
        />
      ) : (
        <PaywallContent />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginTop: spacing.sm },
});
