import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import type { FocusFilter } from '@/hooks/planner/useAgenda';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

export function FocusFilterNotice({
  isEnabled,
  taskCount,
  toggleFilter,
}: FocusFilter): ReactElement {
  const filterState = isEnabled ? 'enabled' : 'disabled';

  return (
    <HStack style={styles.notice}>
      <Icon name={isEnabled ? 'eye-off-outline' : 'eye-outline'} size={16} color="textSecondary" />
      <AppText variant="secondary" flex>
        {getText(`planner.focusFilter.${filterState}.message`, { count: taskCount })}
      </AppText>
      <TextLink
        label={getText(`planner.focusFilter.${filterState}.action`)}
        onPress={toggleFilter}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.xxs },
});
