import { findText, tapControl } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';
import {
  answerOnboardingStep,
  buildPlan,
  createSubscribedAccount,
  enterDemo,
  LAWYER_ONBOARDING_STEPS,
  openApp,
  signUp,
  submitTypedDiary,
  tapDevPanelControl,
} from '../support/browser/userFlows';
import {
  COMMON_PATHS,
  DEMO_RECORD_PATHS,
  LAPSED_PATHS,
  NEW_ACCOUNT_PATHS,
  PLAN_HISTORY_PATHS,
  PLAN_PATHS,
  PROPOSAL_PATHS,
} from './screenPaths';
import { createScreenRecorder } from './screenRecorder';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

for (const viewport of VIEWPORTS) {
  const sizeName = `${viewport.width}x${viewport.height}`;
  const outputDirectory = `screenshots/${sizeName}`;

  test.describe(sizeName, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => openApp(page));

    test('sign-up', async ({ page }) => {
      const { captureScreen } = createScreenRecorder(page, `${outputDirectory}/sign-up`);

      await findText(page, 'Enter the demo').waitFor();
      await captureScreen('welcome');
      await tapControl(page, 'Sign in');
      await captureScreen('sign-in');
      await tapControl(page, 'Forgot password');
      await captureScreen('reset-password');
      await page.reload();
      await tapControl(page, 'Create account');
      await captureScreen('create-account');
      await page.reload();

      await signUp(page);
      await tapControl(page, 'Account and help');
      await captureScreen('account-and-help');
      await tapControl(page, 'Back');
      for (const step of LAWYER_ONBOARDING_STEPS) {
        await answerOnboardingStep(page, step);
        await captureScreen('onboarding');
        await tapControl(page, 'Continue');
      }
      await findText(page, 'Yearly').waitFor();
      await captureScreen('paywall');
    });

    test('demo', async ({ page }) => {
      const { captureScreen, capturePaths } = createScreenRecorder(page, `${outputDirectory}/demo`);

      await enterDemo(page, 'Lawyer');
      await capturePaths({ ...COMMON_PATHS, ...PLAN_PATHS, ...DEMO_RECORD_PATHS });

      await tapControl(page, 'Diary', 'radio');
      await captureScreen('home-diary-mode');
      await tapControl(page, 'Quick add');
      await tapControl(page, 'Check-in');
      await tapControl(page, /^Save/);
      await captureScreen('check-in-result');
    });

    test('new account', async ({ page }) => {
      const { captureScreen, capturePaths } = createScreenRecorder(
        page,
        `${outputDirectory}/new-account`,
      );

      await createSubscribedAccount(page);
      await capturePaths({ ...COMMON_PATHS, ...NEW_ACCOUNT_PATHS });

      await buildPlan(page);
      await captureScreen('career-with-plan');
      await capturePaths(PLAN_PATHS);

      await tapControl(page, 'Coach', 'tab');
      await tapControl(page, 'Get my first step');
      await captureScreen('ai-consent');
      await tapControl(page, 'Agree and use AI');
      await findText(page, 'Add to planner').waitFor();
      await capturePaths(PROPOSAL_PATHS);

      await tapControl(page, 'Diary', 'radio');
      await captureScreen('home-diary-mode');
      await submitTypedDiary(page, 'The best part was winning the hearing. I slept six hours.');
      await findText(page, 'Summary by the AI coach').waitFor();
      await captureScreen('diary-confirmation');
      await tapControl(page, 'Back');

      await tapControl(page, 'Career', 'tab');
      await tapControl(page, 'Record a promotion');
      await tapControl(page, 'Preview the plan');
      await tapControl(page, 'Accept this plan');
      await capturePaths(PLAN_HISTORY_PATHS);

      await tapDevPanelControl(page, 'Expired', 'radio');
      await tapControl(page, 'Coach', 'tab');
      await findText(page, 'Your subscription has ended').waitFor();
      await capturePaths(LAPSED_PATHS);
    });
  });
}
