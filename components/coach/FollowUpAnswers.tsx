import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { HStack } from '@/components/HStack';
import { useServices } from '@/context/ServicesContext';
import {
  type ActiveStep,
  FOLLOW_UP_ANSWERS,
  type FollowUpAnswer,
} from '@/domain/coach/stepLifecycle';
import { useStepTask } from '@/hooks/coach/useStepTask';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { answerFollowUp } from '@/store/coach/stepThunks';

export function FollowUpAnswers({ step }: { step: ActiveStep }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isTaskDone = useStepTask(step)?.done ?? false;

  function submitAnswer(answer: FollowUpAnswer): void {
    if (answer === 'done') haptics.playSuccess();
    else haptics.playSelection();
    dispatch(answerFollowUp(step.id, answer));
  }

  return (
    <HStack wrap>
      {FOLLOW_UP_ANSWERS.map((answer) => (
        <View key={answer} style={styles.answer}>
          <Chip
            label={getText(`coach.answers.${answer}`)}
            isSelected={answer === 'done' && isTaskDone}
            onPress={() => submitAnswer(answer)}
          />
        </View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
