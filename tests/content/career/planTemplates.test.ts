import { PLAN_TEMPLATES } from '@/content/career/planTemplates';
import { getCatalogSteps } from '@/content/career/stepCatalog';
import { formatEmbeddedText } from '@/domain/career/formatEmbeddedText';
import { planTemplateSchema } from '@/domain/career/templateSchemas';

const milestones = [...new Set(PLAN_TEMPLATES.flatMap((template) => template.milestones))];

describe.each(PLAN_TEMPLATES.map((template) => [template.milestones[0]?.id, template] as const))(
  'the template that starts with %s',
  (_firstMilestoneId, template) => {
    it('matches the template schema', () => {
      expect(planTemplateSchema.safeParse(template).error?.issues).toBeUndefined();
    });

    it('has steps for exactly the skills that it requires', () => {
      const stepSkills = template.milestones.flatMap(({ steps }) =>
        steps.map(({ skill }) => skill),
      );

      expect(new Set(stepSkills)).toEqual(new Set(template.skills.map(({ skill }) => skill.name)));
    });

    it('requires more than the typical rating for every skill', () => {
      expect(template.skills.filter(({ typical, required }) => required <= typical)).toEqual([]);
    });
  },
);

describe('step catalog', () => {
  it('returns the steps of each template milestone by its id', () => {
    const catalogSteps = milestones.map(({ id }) => getCatalogSteps({ templateMilestoneId: id }));

    expect(catalogSteps).toEqual(milestones.map(({ steps }) => steps));
  });

  it('repeats no text within a milestone', () => {
    const duplicateTexts = milestones.flatMap(({ steps }) =>
      steps
        .flatMap((step) => [step.text, step.smaller.text, step.embedded.text])
        .filter((text, index, texts) => texts.indexOf(text) !== index),
    );

    expect(duplicateTexts).toEqual([]);
  });

  it.each([null, 'removed-in-a-later-version'])(
    'has no steps for templateMilestoneId %s',
    (templateMilestoneId) => {
      expect(getCatalogSteps({ templateMilestoneId })).toEqual([]);
    },
  );

  it('inserts a task title literally into an embedded form', () => {
    const step = { embedded: { text: 'After {task}, ask for feedback.', minutes: 5 } };

    expect(formatEmbeddedText(step, 'Check $& fees')).toBe(
      'After “Check $& fees”, ask for feedback.',
    );
  });
});
