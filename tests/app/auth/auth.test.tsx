import { act, screen, waitFor } from '@testing-library/react-native';

import { AuthError } from '@/services/auth/authService';
import { fillField, pressControl, submitCredentials } from '@/tests/support/onboardingActions';
import { renderApp } from '@/tests/support/renderApp';

const EMAIL = 'ada@example.com';
const PASSWORD = 'long-enough';

describe('Create account', () => {
  it('leads to Onboarding', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials('Create account', EMAIL, PASSWORD);

    expect(await screen.findByText('What do you do?')).toBeOnTheScreen();
  });

  it('names the minimum length of a password', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials('Create account', EMAIL, 'short');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('reports an address that is already registered', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    jest.spyOn(services.auth, 'signUp').mockRejectedValue(new AuthError('emailInUse'));

    await submitCredentials('Create account', EMAIL, PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/already has an account/);
  });

  it('succeeds without retyping after a network failure', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    jest.spyOn(services.auth, 'signUp').mockRejectedValueOnce(new AuthError('offline'));
    await submitCredentials('Create account', EMAIL, PASSWORD);
    await screen.findByText(/Check your connection/);

    await pressControl('button', 'Create account');

    expect(await screen.findByText('What do you do?')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  it('reports credentials that do not match', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials('Sign in', EMAIL, PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/do not match/);
  });

  it('sends a reset link to the address that was already typed', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    const sendPasswordReset = jest.spyOn(services.auth, 'sendPasswordReset');
    await pressControl('button', 'Sign in');
    await fillField('Email', EMAIL);

    await pressControl('button', 'Forgot password');
    await pressControl('button', 'Send reset link');

    await screen.findByText('Check your inbox');
    expect(sendPasswordReset).toHaveBeenCalledWith(EMAIL);
  });

  it('removes the data that a forced sign-out left, on request', async () => {
    const { services } = await renderApp();
    act(() => services.auth.setUid(null));

    await pressControl('button', 'Remove it from this phone');
    await pressControl('button', 'Remove');

    await waitFor(() => expect(screen.queryByText('You were signed out')).not.toBeOnTheScreen());
  });
});
