import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectProfile } from '@/store/profile/profileSelectors';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';

it.each([
  ['Store wellbeing data', { wellbeingConsentAt: null, aiConsentStatus: 'granted' }],
  ['AI processing', { wellbeingConsentAt: expect.any(String), aiConsentStatus: 'declined' }],
])('withdraws "%s" and leaves the other consent', async (switchName, expectedFields) => {
  await renderApp();
  await navigateTo('Privacy');

  fireEvent.press(screen.getByRole('switch', { name: switchName }));
  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw consent' }));

  await waitFor(() => expect(selectProfile(getStore().getState())).toMatchObject(expectedFields));
});
