import type { Auth } from 'firebase/auth';

import { retryWithFreshToken } from '@/services/firebase/retryWithFreshToken';

const unauthenticatedError = { code: 'functions/unauthenticated' };

function buildAuth(refreshErrorCode?: string) {
  const getIdToken = async () =>
    refreshErrorCode ? Promise.reject({ code: refreshErrorCode }) : 'token';
  return {
    currentUser: { getIdToken: jest.fn(getIdToken) },
    signOut: jest.fn(),
  } as unknown as Auth;
}

it('refreshes an expired token and repeats the request', async () => {
  const auth = buildAuth();
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce(unauthenticatedError)
    .mockResolvedValue('reply');

  await expect(retryWithFreshToken(auth, sendRequest)).resolves.toBe('reply');
  expect(auth.currentUser?.getIdToken).toHaveBeenCalledWith(true);
});

it('repeats a request only once', async () => {
  const sendRequest = jest.fn().mockRejectedValue(unauthenticatedError);

  await expect(retryWithFreshToken(buildAuth(), sendRequest)).rejects.toBe(unauthenticatedError);
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

it('does not repeat a request that failed for another reason', async () => {
  const sendRequest = jest.fn().mockRejectedValue({ code: 'functions/internal' });

  await expect(retryWithFreshToken(buildAuth(), sendRequest)).rejects.toBeDefined();
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it.each(['auth/user-token-expired', 'auth/user-disabled', 'auth/invalid-refresh-token'])(
  'signs out when the refresh fails with %s',
  async (code) => {
    const auth = buildAuth(code);

    await expect(
      retryWithFreshToken(auth, () => Promise.reject(unauthenticatedError)),
    ).rejects.toEqual({ code });
    expect(auth.signOut).toHaveBeenCalled();
  },
);

it('stays signed in when the refresh fails on the network', async () => {
  const auth = buildAuth('auth/network-request-failed');

  await expect(
    retryWithFreshToken(auth, () => Promise.reject(unauthenticatedError)),
  ).rejects.toBeDefined();
  expect(auth.signOut).not.toHaveBeenCalled();
});
