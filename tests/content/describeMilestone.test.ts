import { PLAN_TEMPLATES } from '@/content/career/planTemplates';
import { describeMilestone } from '@/content/promotion/describeMilestone';

it('rewords every template milestone as an achievement', () => {
  const titles = PLAN_TEMPLATES.flatMap(({ milestones }) => milestones.map(({ title }) => title));

  expect(titles.filter((title) => describeMilestone(title) === title)).toEqual([]);
});

it('keeps a title that the user wrote', () => {
  expect(describeMilestone('Chair the associates’ forum')).toBe('Chair the associates’ forum');
});
