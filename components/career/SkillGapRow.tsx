import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import type { DraftSkillGap } from '@/domain/career/generatePlan';
import { calculateGapSize } from '@/domain/career/skillGaps';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { RatingBar } from './RatingBar';

interface SkillGapRowProps {
  skillGap: DraftSkillGap;
  /** Omit it for a read-only row. */
  onPress?: () => void;
}

export function SkillGapRow({ skillGap, onPress }: SkillGapRowProps): ReactElement {
  const { skill, current, required, isSelfRated } = skillGap;
  const gapSize = calculateGapSize(skillGap);
  const currentLabel = getText(isSelfRated ? 'career.skills.current' : 'career.skills.typical');
  const ratingsText = getText('career.skills.ratings', { currentLabel, current, required });
  const content = (
    <>
      <HStack>
        <AppText variant="bodyStrong" flex>
          {skill}
        </AppText>
        <AppText variant="captionStrong" color={gapSize === 0 ? 'success' : 'textSecondary'}>
          {gapSize === 0 ? getText('career.skills.met') : getText('career.skills.gap', { gapSize })}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </HStack>
      <RatingBar label={currentLabel} rating={current} color="accent" />
      <RatingBar label={getText('career.skills.required')} rating={required} color="textMuted" />
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible aria-label={skill} aria-valuetext={ratingsText} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={skill}
      aria-valuetext={ratingsText}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.pressed },
});
