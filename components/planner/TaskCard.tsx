import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Checkbox } from '@/components/Checkbox';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { useServices } from '@/context/ServicesContext';
import type { Task } from '@/domain/planner/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';

interface TaskCardProps {
  task: Task;
  /** The task's times within the focus hours, or '' when it has none. */
  timeText: string;
  /** Displays `timeText`, which otherwise is only read by screen readers. */
  isSplit: boolean;
  isOverflow: boolean;
}

export function TaskCard({ task, timeText, isSplit, isOverflow }: TaskCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const clientName = useAppSelector((state) => selectRecord(state, 'clients', task.clientId)?.name);

  function setIsDone(done: boolean): void {
    haptics.playSelection();
    dispatch(saveRecord('tasks', task.id, { done }));
  }

  const detailParts = [
    formatDuration(task.minutes),
    task.source === 'coach' && getText('planner.agenda.coachStep'),
    task.deepWork && getText('planner.agenda.deepWork'),
    clientName,
  ];
  const details = detailParts.filter(Boolean).join(' · ');
  const warning = isOverflow && !task.done ? getText('planner.agenda.overflow') : null;

  return (
    <View style={[styles.card, task.source === 'coach' && styles.coachCard]}>
      <Checkbox label={task.title} isLabelHidden isChecked={task.done} onChange={setIsDone} />
      <Pressable
        role="button"
        aria-label={getText('planner.agenda.editTask', { title: task.title })}
        accessibilityValue={{ text: [timeText, details, warning].filter(Boolean).join(', ') }}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <AppText
          variant="bodyStrong"
          color={task.done ? 'textMuted' : 'textPrimary'}
          numberOfLines={3}
          style={task.done && styles.doneTitle}
        >
          {task.title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {details}
        </AppText>
        {isSplit && (
          <AppText variant="caption">
            {getText('planner.agenda.split', { times: timeText })}
          </AppText>
        )}
        {warning !== null && (
          <HStack gap="xxs">
            <Icon name="warning-outline" size={14} color="warning" />
            <AppText variant="captionStrong" color="warning" flex>
              {warning}
            </AppText>
          </HStack>
        )}
        <RecordSyncMarker collection="tasks" id={task.id} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.xxs,
    paddingLeft: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  coachCard: { borderColor: colors.accentBorder },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  doneTitle: { textDecorationLine: 'line-through' },
});
