import { getSubscriptionReference, getUserReference } from '@/functions/src/documentReferences';
import { grantSubscription } from '@/functions/src/operator/grantSubscription';
import { listReplyReports } from '@/functions/src/operator/listReplyReports';
import { buildReplyReport } from '@/tests/support/builders/coach';
import {
  ACTIVE_SUBSCRIPTION,
  connectAdminToEmulators,
  createCaller,
} from '@/tests/support/functions/adminEmulator';

const NOW = new Date('2027-03-09T13:00:00.000Z');

connectAdminToEmulators();

describe('grantSubscription', () => {
  it('writes an active subscription for the term', async () => {
    const { uid, email } = await createCaller(null);

    await grantSubscription(email, 'quarterly', NOW);

    expect((await getSubscriptionReference(uid).get()).data()).toEqual({
      active: true,
      term: 'quarterly',
      expiresAt: '2027-06-09T23:59:59.999Z',
    });
  });

  it('extends an active subscription from its expiry', async () => {
    const { email } = await createCaller({
      ...ACTIVE_SUBSCRIPTION,
      expiresAt: '2027-10-31T12:00:00.000Z',
    });

    const { expiresAt } = await grantSubscription(email, 'monthly', NOW);

    expect(expiresAt).toBe('2027-11-30T23:59:59.999Z');
  });

  it('restarts an expired subscription from now', async () => {
    const { email } = await createCaller({
      ...ACTIVE_SUBSCRIPTION,
      expiresAt: '2026-01-01T00:00:00.000Z',
    });

    const { expiresAt } = await grantSubscription(email, 'monthly', NOW);

    expect(expiresAt).toBe('2027-04-09T23:59:59.999Z');
  });

  it('rejects an unknown address', async () => {
    await expect(grantSubscription('unknown@example.test', 'monthly', NOW)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});

describe('listReplyReports', () => {
  it('lists the reports since a day, newest first', async () => {
    const { uid } = await createCaller(null);
    for (const day of ['2090-01-01', '2090-01-02', '2090-01-03']) {
      const report = buildReplyReport({ id: day, createdAt: `${day}T00:00:00.000Z` });
      await getUserReference(uid)
        .collection('replyReports')
        .doc(day)
        .set({ ...report, userId: uid });
    }

    const reports = await listReplyReports('2090-01-02');

    const reportIds = reports.filter(({ userId }) => userId === uid).map(({ id }) => id);
    expect(reportIds).toEqual(['2090-01-03', '2090-01-02']);
  });
});
