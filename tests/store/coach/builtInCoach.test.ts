import { PLAN_TEMPLATES } from '@/content/career/planTemplates';
import { coach } from '@/i18n/en/coach';
import { sendMessage } from '@/store/coach/chatThunks';
import { selectActiveStep, selectMessages, selectStepRequest } from '@/store/coach/coachSelectors';
import { answerFollowUp, declineProposal, requestNextStep } from '@/store/coach/stepThunks';
import { buildGenericSteps } from '@/content/coach/genericSteps';
import { buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { buildTask } from '@/tests/support/builders/planner';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { buildWin } from '@/tests/support/builders/tools';
import {
  AI_DECLINED_RECORDS,
  buildChainAwaitingFollowUp,
  PLAN_RECORDS,
  THURSDAY,
} from '@/tests/support/coachFixtures';
import type { TestOptions } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const template = PLAN_TEMPLATES.flatMap(({ milestones }) => milestones).find(
  ({ steps }) => steps[0]?.skill !== steps[1]?.skill,
)!;
const [firstStep, secondStep] = [template.steps[0]!, template.steps[1]!];
const milestones = [buildMilestone({ templateMilestoneId: template.id, title: template.title })];

async function createOfflineStore(records: TestOptions['records'] = {}) {
  const { store, services } = await createTestStore({
    records: { ...PLAN_RECORDS, ...AI_DECLINED_RECORDS, ...records },
  });
  services.network.setOnline(false);
  return { store, services, getActiveStep: () => selectActiveStep(store.getState(), TEST_TODAY) };
}

function buildChainWithTexts(texts: string[]) {
  return buildChainAwaitingFollowUp(texts.length - 1).map((step, index) => ({
    ...step,
    text: texts[index]!,
  }));
}

it('proposes a catalog step without a network', async () => {
  const { store, getActiveStep } = await createOfflineStore({ milestones, skillGaps: [] });

  store.dispatch(requestNextStep());

  expect(getActiveStep()).toMatchObject({ text: firstStep.text, provenance: 'catalog' });
});

it('proposes a step for a milestone that the user wrote', async () => {
  const { store, getActiveStep } = await createOfflineStore({
    milestones: [buildMilestone({ title: 'Pass the New York bar' })],
  });

  store.dispatch(requestNextStep());

  expect(getActiveStep()?.text).toContain('Pass the New York bar');
});

it('prefers the step whose skill has no evidence', async () => {
  const { store, getActiveStep } = await createOfflineStore({
    milestones,
    skillGaps: [
      buildSkillGap({ id: 'evidenced', skill: firstStep.skill }),
      buildSkillGap({ skill: secondStep.skill }),
    ],
    wins: [buildWin({ skillGapIds: ['evidenced'] })],
  });

  store.dispatch(requestNextStep());

  expect(getActiveStep()?.text).toBe(secondStep.text);
});

it('proposes contacting an overdue sponsor after the first step of a milestone', async () => {
  const { store, getActiveStep } = await createOfflineStore({
    sponsors: [buildSponsor({ lastContactOn: '2026-12-01' })],
  });
  store.dispatch(requestNextStep());

  store.dispatch(declineProposal(getActiveStep()!.id));

  expect(getActiveStep()?.text).toContain('Odalys Brandt');
});

it('adapts a missed step to its smaller form', async () => {
  const { store, getActiveStep } = await createOfflineStore({
    milestones,
    coachSteps: buildChainWithTexts([firstStep.text]),
  });

  store.dispatch(answerFollowUp('step-1', 'no_time'));

  expect(getActiveStep()).toMatchObject({ ...firstStep.smaller, attempt: 2 });
});

it('embeds a twice-missed step in a planned task', async () => {
  const { store, getActiveStep } = await createOfflineStore({
    milestones,
    coachSteps: buildChainWithTexts([firstStep.text, firstStep.smaller.text]),
    tasks: [buildTask({ day: THURSDAY })],
  });

  store.dispatch(answerFollowUp('step-2', 'no_time'));

  expect(getActiveStep()).toMatchObject({
    embeddedTaskId: 'task-1',
    suggestedDay: THURSDAY,
    attempt: 3,
  });
});

it('awaits the manual edit when a chain has used every step', async () => {
  const texts = buildGenericSteps(buildMilestone().title).map(({ smaller }) => smaller.text);
  const { store } = await createOfflineStore({
    skillGaps: [],
    coachSteps: buildChainWithTexts(texts),
  });

  store.dispatch(answerFollowUp(`step-${texts.length}`, 'no_time'));

  expect(selectStepRequest(store.getState())?.failure).toBe('no_different_step');
});

it.each([
  [coach.openers.step, 'Here is one step'],
  [coach.openers.week, 'Tuesday has the most free time'],
  [coach.openers.skills, 'No win shows “Business development” yet'],
  [coach.openers.sponsors, 'sponsor map'],
  [coach.openers.wellbeing, 'Recovery comes first'],
  ['What is the capital of Peru?', 'Without AI'],
])('answers "%s" without a network', async (message, expectedText) => {
  const { store } = await createOfflineStore();

  store.dispatch(sendMessage(message));

  expect(selectMessages(store.getState())[1]).toMatchObject({
    provenance: 'catalog',
    text: expect.stringContaining(expectedText),
  });
});
