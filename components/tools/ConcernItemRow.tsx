import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { TextLink } from '@/components/TextLink';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import type { ConcernItem } from '@/domain/tools/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { moveConcernItem } from '@/store/tools/concernThunks';
import { colors } from '@/theme/colors';
import { opacities, sizes, spacing } from '@/theme/spacing';

interface ConcernItemRowProps {
  item: ConcernItem;
  /** Shows the item's next action: moving a concern across, or planning an influence item. */
  hasShortcut: boolean;
  onPress: () => void;
}

export function ConcernItemRow({ item, hasShortcut, onPress }: ConcernItemRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { text, list } = item;

  return (
    <HStack gap="sm" style={styles.row}>
      <Pressable
        role="button"
        aria-label={text}
        onPress={onPress}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        <AppText>{text}</AppText>
        <RecordSyncMarker collection="concernItems" id={item.id} />
      </Pressable>
      {hasShortcut && list === 'concerns' && (
        <TextLink
          label={getText('tools.concerns.move')}
          icon="arrow-down"
          accessibilityLabel={getText('tools.concerns.moveItem', { text })}
          onPress={() => dispatch(moveConcernItem(item))}
        />
      )}
      {hasShortcut && list === 'influence' && (
        <TextLink
          label={getText('tools.concerns.plan')}
          icon="calendar-outline"
          accessibilityLabel={getText('tools.concerns.planItem', { text })}
          onPress={() => navigation.navigate('TaskEditor', { title: text })}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1, gap: spacing.xxs, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  pressed: { opacity: opacities.pressed },
});
