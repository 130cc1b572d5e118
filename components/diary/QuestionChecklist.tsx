import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { DIARY_QUESTIONS, type DiaryQuestion } from '@/domain/diary/diaryDraft';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

interface QuestionChecklistProps {
  answered: readonly boolean[];
  onChange: (question: DiaryQuestion, isAnswered: boolean) => void;
}

export function QuestionChecklist({ answered, onChange }: QuestionChecklistProps): ReactElement {
  return (
    <Card gap="none" style={styles.card}>
      {DIARY_QUESTIONS.map((question, index) => (
        <Checkbox
          key={question}
          label={getText(`diary.questions.${question}`)}
          isChecked={answered[index] === true}
          onChange={(isChecked) => onChange(question, isChecked)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
