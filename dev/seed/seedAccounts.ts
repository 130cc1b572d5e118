import { buildDemoAccount } from '@/content/demo/buildDemoAccount';
import { getLogicalDate } from '@/domain/time/zonedTime';

import { createEmulatorAccount, TEST_PASSWORD } from './emulatorAccounts';

const TEST_LOGINS = [
  { email: 'lawyer@steadway.example', profession: 'lawyer', subscription: 'active' },
  { email: 'consultant@steadway.example', profession: 'consultant', subscription: 'active' },
  { email: 'lapsed@steadway.example', profession: 'lawyer', subscription: 'expired' },
] as const;

async function seedAccounts(): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const today = getLogicalDate(new Date(), timeZone);

  for (const { email, profession, subscription } of TEST_LOGINS) {
    const { records } = buildDemoAccount(profession, today);
    // The demo declines AI processing. These accounts are asked, as a real user is.
    const profiles = records.profiles.map((profile) => ({
      ...profile,
      aiConsentStatus: 'undecided' as const,
    }));
    await createEmulatorAccount({ email, subscription, records: { ...records, profiles } });
  }
  console.table(TEST_LOGINS.map((login) => ({ ...login, password: TEST_PASSWORD })));
}

void seedAccounts();
