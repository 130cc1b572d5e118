import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_NOW } from '../testDefaults';
import { fillField, findControl, findText, tapControl } from './pageActions';

const PASSWORD = 'browser-test-password';

interface OnboardingStep {
  title: string;
  /** Omitted when the step's default applies. */
  enterAnswer?: (page: Page) => Promise<void>;
}

/** An associate with PQE 3 who consents to storing wellbeing data. */
export const LAWYER_ONBOARDING_STEPS: OnboardingStep[] = [
  { title: 'What do you do?', enterAnswer: (page) => tapControl(page, 'Lawyer', 'radio') },
  {
    title: 'What do you practise?',
    enterAnswer: (page) => tapControl(page, 'Litigation', 'checkbox'),
  },
  {
    title: 'How long have you been qualified?',
    enterAnswer: (page) => fillField(page, 'PQE in years', '3'),
  },
  { title: 'Where are you now?', enterAnswer: (page) => tapControl(page, 'Associate', 'radio') },
  { title: 'Where are you heading?' },
  { title: 'Where do you work?' },
  { title: 'When do you think best?' },
  { title: 'How would you like to start?' },
  { title: 'Your wellbeing', enterAnswer: (page) => tapControl(page, /^I agree/, 'checkbox') },
  { title: 'Plan around your meetings' },
];

/** The page's clock runs on from `TEST_NOW`, so that no test depends on the real date. */
export async function openApp(page: Page) {
  await page.clock.setSystemTime(TEST_NOW);
  await page.goto('/');
}

function waitForTabs(page: Page) {
  return findControl(page, 'Home', 'tab').waitFor();
}

export async function enterDemo(page: Page, profession: 'Lawyer' | 'Consultant') {
  await tapControl(page, 'Enter the demo');
  await tapControl(page, profession);
  await waitForTabs(page);
}

/** Starts on Welcome. `action` is the label of both its button and the form's. */
async function submitCredentials(page: Page, action: 'Sign in' | 'Create account', email: string) {
  await tapControl(page, action);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await tapControl(page, action);
}

/** Returns the new account's email address. */
export async function signUp(page: Page) {
  const email = `${randomUUID()}@steadway.example`;
  await submitCredentials(page, 'Create account', email);
  return email;
}

export async function signIn(page: Page, email: string) {
  await submitCredentials(page, 'Sign in', email);
  await waitForTabs(page);
}

export async function answerOnboardingStep(page: Page, step: OnboardingStep) {
  await findControl(page, step.title, 'heading').waitFor();
  await step.enterAnswer?.(page);
}

/** Signs up, onboards and subscribes. Ends on Home, and returns the email address. */
export async function createSubscribedAccount(page: Page) {
  const email = await signUp(page);
  for (const step of LAWYER_ONBOARDING_STEPS) {
    await answerOnboardingStep(page, step);
    await tapControl(page, 'Continue');
  }
  await tapControl(page, 'Subscribe');
  await waitForTabs(page);
  return email;
}

/** Ends on the Career tab. */
export async function buildPlan(page: Page) {
  await tapControl(page, 'Career', 'tab');
  await tapControl(page, 'Build my plan');
  await tapControl(page, 'Accept this plan');
  await findText(page, /milestones complete/).waitFor();
}

/** Consents to AI processing. Ends on the Coach tab, with a proposed step. */
export async function requestFirstStep(page: Page) {
  await tapControl(page, 'Coach', 'tab');
  await tapControl(page, 'Get my first step');
  await tapControl(page, 'Agree and use AI');
  await findControl(page, 'Add to planner').waitFor();
}

/** Selects a day of the week strip, or of the day picker while that is open. */
export function selectWeekday(page: Page, weekday: string) {
  return tapControl(page, new RegExp(`^${weekday}`), 'radio');
}

export async function scheduleProposedStep(page: Page, weekday: string) {
  await tapControl(page, 'Add to planner');
  await selectWeekday(page, weekday);
  await tapControl(page, `Add to ${weekday}`);
}

export async function submitTypedDiary(page: Page, transcript: string) {
  await tapControl(page, 'Quick add');
  await tapControl(page, 'Diary');
  await tapControl(page, 'Type instead');
  await fillField(page, 'Your day', transcript);
  await tapControl(page, 'Submit');
}

export async function tapDevPanelControl(page: Page, name: string, role: 'button' | 'radio') {
  await tapControl(page, 'Dev panel');
  await tapControl(page, name, role);
  await tapControl(page, 'Close');
}
