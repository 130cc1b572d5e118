import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { selectPlanMilestones } from '@/store/career/careerSelectors';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildCareerPlan, buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { buildConsultantProfile, buildLawyerProfile } from '@/tests/support/builders/profile';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';
import { flushPromises } from '@/tests/support/waitUntil';

const records = {
  careerPlans: [buildCareerPlan()],
  milestones: [buildMilestone()],
  skillGaps: [buildSkillGap()],
};

async function pressControl(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
  await act(flushPromises);
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(flushPromises);
}

describe('Career', () => {
  it('stores no milestone while the draft is only previewed', async () => {
    await renderApp();
    await navigateTo('Career');

    await pressControl('Build my plan');

    expect(screen.getByText('Find out what promotion takes')).toBeOnTheScreen();
    expect(selectRecords(getStore().getState(), 'milestones')).toEqual([]);
  });

  it('shows the plan once its draft is accepted', async () => {
    await renderApp({ records: { profiles: [buildConsultantProfile()] } });
    await navigateTo('Career');

    await pressControl('Build my plan');
    await pressControl('Accept this plan');

    expect(screen.getByText('0 of 5 milestones complete')).toBeOnTheScreen();
  });

  it("offers a new plan when the profile's levels differ from the plan's", async () => {
    await renderApp({
      records: { ...records, profiles: [buildLawyerProfile({ targetLevel: 'law-counsel' })] },
    });
    await navigateTo('Career');

    await pressControl('Build a new plan');

    expect(screen.getByText('Choose a specialism the firm needs')).toBeOnTheScreen();
  });

  it('adds one milestone for a double tap on Save', async () => {
    await renderApp({ records });
    await navigateTo('MilestoneEditor');
    await enterText('Milestone', 'Secondment');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await act(flushPromises);

    expect(selectPlanMilestones(getStore().getState()).map(({ title }) => title)).toEqual([
      'Secure a sponsor',
      'Secondment',
    ]);
  });

  it('refuses a criterion with the name of an existing skill', async () => {
    await renderApp({ records });
    await navigateTo('SkillEditor');

    await enterText('Skill or criterion', ' business  DEVELOPMENT');
    await pressControl('Save');

    expect(screen.getByText('Your plan already has a skill with this name.')).toBeOnTheScreen();
  });

  it('shows a rating changed in a review among the past reviews', async () => {
    await renderApp({ records });
    await navigateTo('PastReviews');

    await pressControl('Review now');
    await pressControl('Continue');
    await pressControl('Business development: 4 of 5');
    await pressControl('Continue');
    await pressControl('Continue');
    await pressControl('Finish review');

    expect(screen.getByLabelText('Business development: from 2 to 4')).toBeOnTheScreen();
  });

  it("clears a new milestone's error in a review once its title is corrected", async () => {
    await renderApp({ records });
    await navigateTo('PlanReview');
    await pressControl('Continue');
    await pressControl('Continue');
    await pressControl('Add a milestone');
    await enterText('New milestone 1', 'x'.repeat(201));
    await pressControl('Continue');
    await screen.findByText('Keep this to 200 characters or fewer.');

    await enterText('New milestone 1', 'Secondment');

    expect(screen.queryByText('Keep this to 200 characters or fewer.')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('shows the previous review step on the hardware back button', async () => {
      await renderApp({ records });
      await navigateTo('PlanReview');
      await pressControl('Continue');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText(/step 1 of 4/i)).toBeOnTheScreen();
    });
  }

  it('asks before discarding a review with a changed rating', async () => {
    await renderApp({ records });
    await navigateTo('PlanReview');
    await pressControl('Continue');
    await pressControl('Business development: 4 of 5');

    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
