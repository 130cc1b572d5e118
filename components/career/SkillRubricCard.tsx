import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { getSkillRubric, RUBRIC_LEVELS } from '@/content/career/skillRubrics';
import { getText } from '@/i18n/getText';

export function SkillRubricCard({
  templateSkillId,
}: {
  templateSkillId: string | null;
}): ReactElement {
  const rubric = getSkillRubric(templateSkillId);

  return (
    <Card leadIn={getText('career.skillEditor.rubric')}>
      {RUBRIC_LEVELS.map((level) => (
        <HStack key={level} gap="sm" align="flex-start" accessible>
          <AppText variant="label" style={styles.level}>
            {level}
          </AppText>
          <AppText variant="secondary" flex>
            {rubric[`level${level}`]}
          </AppText>
        </HStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { fontVariant: ['tabular-nums'] },
});
