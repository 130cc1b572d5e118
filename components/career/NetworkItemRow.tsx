import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Checkbox } from '@/components/Checkbox';
import { HStack } from '@/components/HStack';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import type { NetworkItem } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { saveRecord } from '@/store/records/recordActions';
import { opacities, sizes, spacing } from '@/theme/spacing';

export function NetworkItemRow({ item }: { item: NetworkItem }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return (
    <HStack gap="xxs" align="flex-start" style={styles.row}>
      <Checkbox
        label={item.text}
        isLabelHidden
        isChecked={item.isDone}
        onChange={(isDone) => dispatch(saveRecord('networkItems', item.id, { isDone }))}
      />
      <Pressable
        role="button"
        aria-label={getText('career.network.edit', { text: item.text })}
        onPress={() => navigation.navigate('NetworkItemEditor', { networkItemId: item.id })}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        <AppText color={item.isDone ? 'textSecondary' : 'textPrimary'}>{item.text}</AppText>
        <RecordSyncMarker collection="networkItems" id={item.id} />
      </Pressable>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xxs, paddingLeft: spacing.xs, paddingRight: spacing.md },
  text: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
});
