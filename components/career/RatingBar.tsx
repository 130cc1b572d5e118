import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { ProgressBar } from '@/components/ProgressBar';
import { MAX_SKILL_RATING } from '@/domain/career/schemas';
import type { ColorName } from '@/theme/colors';

interface RatingBarProps {
  label: string;
  rating: number;
  color: ColorName;
}

export function RatingBar({ label, rating, color }: RatingBarProps): ReactElement {
  return (
    <HStack>
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar ratio={rating / MAX_SKILL_RATING} color={color} accessibilityLabel={null} />
      </View>
      <AppText variant="captionStrong" style={styles.rating}>
        {rating}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { flex: 5 },
  rating: { fontVariant: ['tabular-nums'] },
});
