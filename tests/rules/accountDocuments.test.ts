import { buildTask } from '@/tests/support/builders/planner';

import {
  type Caller,
  CALLERS,
  createTestAccount,
  getVerdict,
  NON_OWNERS,
  setUpRulesEnvironment,
  writeAsServer,
} from './rulesEnvironment';

setUpRulesEnvironment('demo-account-documents');

const ALL_DENIED = {
  create: 'denied',
  get: 'denied',
  list: 'denied',
  update: 'denied',
  delete: 'denied',
};

async function attemptEveryOperation(pathTemplate: string, caller: Caller) {
  const account = createTestAccount();
  const path = pathTemplate.replace('{uid}', account.uid);
  const reference = account.getFirestore(caller).doc(path);
  const data = { revision: 1, revisionByCollection: {} };

  const create = await getVerdict(reference.set(data));
  await writeAsServer(path, data);
  return {
    create,
    get: await getVerdict(reference.get()),
    list: await getVerdict(reference.parent.get()),
    update: await getVerdict(reference.update({ revision: 2 })),
    delete: await getVerdict(reference.delete()),
  };
}

describe('users/{uid}', () => {
  it('allows the owner to read and advance it, but not to delete it', async () => {
    const verdicts = await attemptEveryOperation('users/{uid}', 'the owner');

    expect(verdicts).toEqual({
      ...ALL_DENIED,
      create: 'allowed',
      get: 'allowed',
      update: 'allowed',
    });
  });

  it.each(NON_OWNERS)('denies %s every operation', async (caller) => {
    expect(await attemptEveryOperation('users/{uid}', caller)).toEqual(ALL_DENIED);
  });

  it.each([
    ['an unchanged revision', { revision: 1 }],
    ['a skipped revision', { revision: 3 }],
    ['a role', { revision: 2, role: 'admin' }],
    ['an unknown collection', { revision: 2, revisionByCollection: { tasks: 1, roles: 2 } }],
    [
      'a collection revision beyond the account',
      { revision: 2, revisionByCollection: { tasks: 9 } },
    ],
    ['the removal of a collection revision', { revision: 2, revisionByCollection: {} }],
  ])('denies %s', async (_description, fields) => {
    const account = createTestAccount();
    await account.commitRecords('tasks', [buildTask()]);

    const request = account.getFirestore().doc(account.path).update(fields);

    expect(await getVerdict(request)).toBe('denied');
  });

  it.each([1, 2])(
    'denies a record of revision %i in a batch that does not advance the account',
    async (revision) => {
      const account = createTestAccount();
      const task = buildTask();
      await account.commitRecords('tasks', [task]);

      const request = account
        .getFirestore()
        .doc(`${account.path}/tasks/${task.id}`)
        .update({ done: true, revision });

      expect(await getVerdict(request)).toBe('denied');
    },
  );
});

describe('users/{uid}/subscription/current', () => {
  it('allows the owner only to read it', async () => {
    const verdicts = await attemptEveryOperation('users/{uid}/subscription/current', 'the owner');

    expect(verdicts).toEqual({ ...ALL_DENIED, get: 'allowed' });
  });

  it.each(NON_OWNERS)('denies %s every operation', async (caller) => {
    expect(await attemptEveryOperation('users/{uid}/subscription/current', caller)).toEqual(
      ALL_DENIED,
    );
  });

  it('denies a subscription that is written like a record', async () => {
    const request = createTestAccount().commitRecords('subscription', [
      { id: 'current', active: true, term: 'yearly' },
    ]);

    expect(await getVerdict(request)).toBe('denied');
  });
});

describe.each([
  'users/{uid}/usage/aiCalls',
  'deletedAccounts/{uid}',
  'users/{uid}/unknown/document',
  'users/{uid}/tasks/task-1/nested/document',
  'unknown/{uid}',
])('%s', (pathTemplate) => {
  it.each(CALLERS)('denies %s every operation', async (caller) => {
    expect(await attemptEveryOperation(pathTemplate, caller)).toEqual(ALL_DENIED);
  });
});
