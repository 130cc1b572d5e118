import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { VStack } from '@/components/VStack';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';
import { sizes, spacing } from '@/theme/spacing';

interface OnboardingHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function OnboardingHeader({
  stepNumber,
  stepCount,
  onBack,
}: OnboardingHeaderProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <VStack style={styles.header}>
      <HStack>
        <View style={styles.leading}>
          {stepNumber === 1 ? (
            <BrandMark size={26} />
          ) : (
            <IconButton
              icon="chevron-back"
              variant="filled"
              accessibilityLabel={getText('common.back')}
              onPress={onBack}
            />
          )}
        </View>
        <AppText variant="label" color="textSecondary" align="center" flex>
          {getText('onboarding.progress', { stepNumber, stepCount })}
        </AppText>
        <IconButton
          icon="person-outline"
          variant="filled"
          accessibilityLabel={getText('onboarding.account')}
          onPress={() => navigation.navigate('OnboardingAccount')}
        />
      </HStack>
      <ProgressBar ratio={stepNumber / stepCount} height={4} accessibilityLabel={null} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  leading: { width: sizes.touchTarget },
});
