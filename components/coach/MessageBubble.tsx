import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProvenanceRow } from '@/components/coach/ProvenanceRow';
import type { CoachMessage } from '@/domain/coach/schemas';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';

const TAIL_RADIUS = 6;

export function MessageBubble({ message }: { message: CoachMessage }): ReactElement {
  if (message.provenance === 'user') {
    return (
      <View style={[styles.bubble, styles.userBubble]}>
        <AppText selectable aria-label={getText('coach.yourMessage', { text: message.text })}>
          {message.text}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.bubble, styles.coachBubble]}>
      <AppText selectable>{message.text}</AppText>
      <ProvenanceRow record={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
  coachBubble: {
    width: '90%',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
