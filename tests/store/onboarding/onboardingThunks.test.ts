import { CONSENT_VERSION, profileSchema } from '@/domain/profile/schemas';
import { getProfileFormValues, profileFormSchema } from '@/hooks/onboarding/profileForm';
import { completeOnboarding } from '@/store/onboarding/onboardingThunks';
import { selectOptionalProfile, selectProfile } from '@/store/profile/profileSelectors';
import { buildConsultantProfile, buildLawyerProfile } from '@/tests/support/builders/profile';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_NOW } from '@/tests/support/testDefaults';

const answers = profileFormSchema.parse(getProfileFormValues(buildLawyerProfile()));
const newAccount = { records: { profiles: [] } };

it('creates a profile that its schema accepts', async () => {
  const { store } = await createTestStore(newAccount);

  await store.dispatch(completeOnboarding(answers, false));

  expect(profileSchema.safeParse(selectProfile(store.getState())).success).toBe(true);
});

it('records the time and version of the wellbeing consent', async () => {
  const { store } = await createTestStore(newAccount);

  await store.dispatch(completeOnboarding(answers, true));

  expect(selectProfile(store.getState())).toMatchObject({
    wellbeingConsentAt: TEST_NOW,
    wellbeingConsentVersion: CONSENT_VERSION,
  });
});

it('does not treat the wellbeing consent as an AI consent', async () => {
  const { store } = await createTestStore(newAccount);

  await store.dispatch(completeOnboarding(answers, true));

  expect(selectProfile(store.getState()).aiConsentStatus).toBe('undecided');
});

it('requests the calendar permission', async () => {
  const { store, services } = await createTestStore(newAccount);

  await store.dispatch(completeOnboarding(answers, false));

  expect(await services.calendar.getPermission()).toBe('granted');
});

it('creates the profile when calendar access is denied', async () => {
  const { store, services } = await createTestStore(newAccount);
  services.calendar.setPromptResult('denied');

  await store.dispatch(completeOnboarding(answers, false));

  expect(selectOptionalProfile(store.getState())).not.toBeNull();
});

it('keeps a profile that another device created', async () => {
  const { store } = await createTestStore({ records: { profiles: [buildConsultantProfile()] } });

  await store.dispatch(completeOnboarding(answers, false));

  expect(selectProfile(store.getState())).toEqual(buildConsultantProfile());
});
