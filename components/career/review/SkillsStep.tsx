import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RatingInput } from '@/components/RatingInput';
import { getSkillRubric, RUBRIC_LEVELS } from '@/content/career/skillRubrics';
import type { ReviewFormValues } from '@/domain/career/formSchemas';
import { MAX_SKILL_RATING } from '@/domain/career/schemas';
import type { SkillRubric } from '@/domain/career/templateSchemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

/** Ratings 2 and 4 have no description, so they show what the next level requires. */
function describeRating(rubric: SkillRubric, rating: number): string {
  const level = RUBRIC_LEVELS.find((rubricLevel) => rubricLevel >= rating) ?? MAX_SKILL_RATING;
  return getText(
    level === rating ? 'career.skillEditor.rubricLevel' : 'career.skillEditor.betweenLevels',
    { level, description: rubric[`level${level}`] },
  );
}

export function SkillsStep({ control }: { control: Control<ReviewFormValues> }): ReactElement {
  const skillGaps = useAppSelector(selectPlanSkillGaps);
  const { field: ratings } = useController({ control, name: 'ratingBySkillGapId' });

  return (
    <>
      <AppText variant="secondary">{getText('career.review.skillsIntro')}</AppText>
      {skillGaps.map(({ id, skill, current, templateSkillId }) => {
        const rating = ratings.value[id] ?? current;
        return (
          <Card key={id}>
            <RatingInput
              label={skill}
              value={rating}
              hint={describeRating(getSkillRubric(templateSkillId), rating)}
              onChange={(newRating) => ratings.onChange({ ...ratings.value, [id]: newRating })}
            />
          </Card>
        );
      })}
    </>
  );
}
