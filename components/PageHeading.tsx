import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { VStack } from '@/components/VStack';
import { spacing } from '@/theme/spacing';

/** The large heading of a screen that asks for one thing. */
export function PageHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <VStack gap="xs" style={styles.heading}>
      <AppText role="heading" variant="hero">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xs },
});
