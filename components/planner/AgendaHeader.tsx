import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { TextLink } from '@/components/TextLink';
import type { FocusFilter } from '@/hooks/planner/useAgenda';
import { translate } from '@/i18n/translate';
import { spacing } from '@/theme/spacing';

import { AgendaNotice } from './AgendaNotice';
import { CarryOverOffer } from './CarryOverOffer';

interface AgendaHeaderProps {
  isToday: boolean;
  focusFilter: FocusFilter | null;
  onAddTask: () => void;
}

export function AgendaHeader({ isToday, focusFilter, onAddTask }: AgendaHeaderProps): ReactElement {
  const filterState = focusFilter?.isEnabled ? 'enabled' : 'disabled';

  return (
    <View>
      <HStack style={styles.titleRow}>
        <AppText role="heading" variant="overline" flex>
          {translate('planner.agenda.title')}
        </AppText>
        <TextLink label={translate('planner.agenda.addTask')} icon="add" onPress={onAddTask} />
      </HStack>
      {isToday && <CarryOverOffer />}
      {focusFilter && (
        <AgendaNotice
          icon={focusFilter.isEnabled ? 'eye-off-outline' : 'eye-outline'}
          message={translate(`planner.focusFilter.${filterState}.message`, {
            count: focusFilter.taskCount,
          })}
          actionLabel={translate(`planner.focusFilter.${filterState}.action`)}
          onAction={focusFilter.toggleFilter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's 44-point target already leaves space above the title.
  titleRow: { marginTop: -spacing.xs, paddingHorizontal: spacing.xxs },
});
