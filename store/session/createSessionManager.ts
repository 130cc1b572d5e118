import type { Profession } from '@/domain/profile/schemas';
import type { Services } from '@/services/services';
import { selectIsDeletionRequested } from '@/store/account/accountSlice';
import { createAppStore } from '@/store/createAppStore';
import { createDemoStore } from '@/store/demo/createDemoStore';
import { startLifecycle } from '@/store/lifecycle/startLifecycle';
import { eraseLocalData } from '@/store/persistence/eraseLocalData';

import type { Session, SignedOutRoute } from './session';
import { listStoredUids, readActiveUid, writeActiveUid } from './sessionStorage';

export interface SessionManager {
  getSession(): Session;
  subscribe(listener: () => void): () => void;
  /** Restores the last session and follows Auth. Returns the function that stops both. */
  start(): () => void;
  signOut(): Promise<void>;
  removeRetainedData(): Promise<void>;
  retryLoad(options: { shouldEraseLocalData: boolean }): Promise<void>;
  enterDemo(profession: Profession): Promise<void>;
  exitDemo(nextRoute: SignedOutRoute): Promise<void>;
}

/** Decides whose store is open. At most one is, so no state passes from one account to another. */
export function createSessionManager(services: Services): SessionManager {
  const { auth, notifications, sharing, storage } = services;
  const listeners = new Set<() => void>();
  let session: Session = { status: 'restoring' };
  let stopLifecycle: (() => void) | null = null;
  let lastTransition = Promise.resolve();

  function setSession(nextSession: Session): void {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  /** Runs transitions one at a time, in order. */
  function enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(runTransition, runTransition);
    return lastTransition;
  }

  async function closeStore(): Promise<void> {
    stopLifecycle?.();
    stopLifecycle = null;
    if ('appStore' in session) await session.appStore.dispose();
  }

  async function openAccount(uid: string): Promise<void> {
    await closeStore();
    const appStore = createAppStore({ services, uid });
    const loadStatus = await appStore.load();
    if (loadStatus === 'loaded') stopLifecycle = appStore.store.dispatch(startLifecycle(uid));
    setSession({ status: 'signedIn', uid, appStore, loadStatus });
    await writeActiveUid(storage, uid);
  }

  async function showSignedOut(initialRoute: SignedOutRoute): Promise<void> {
    const storedUids = await listStoredUids(storage).catch(() => []);
    setSession({ status: 'signedOut', initialRoute, hasRetainedData: storedUids.length > 0 });
  }

  /** A forced sign-out keeps the local data, unless the account is being deleted. */
  async function closeAccount(cause: 'voluntary' | 'forced'): Promise<void> {
    if (session.status !== 'signedIn') return;
    const { uid, appStore } = session;
    const shouldErase =
      cause === 'voluntary' || selectIsDeletionRequested(appStore.store.getState());

    await closeStore();
    // No failure here may keep the account open. Sign in offers to remove any data that remains.
    await Promise.allSettled([notifications.cancelAll(), shouldErase && eraseAccount(uid)]);
    await writeActiveUid(storage, null);
    await showSignedOut(shouldErase ? 'Welcome' : 'SignIn');
  }

  async function eraseAccount(uid: string): Promise<void> {
    await eraseLocalData(storage, uid);
    sharing.deleteSharedFiles();
  }

  async function applyAuthUid(uid: string | null): Promise<void> {
    if (session.status === 'signedIn' && session.uid === uid) return;
    await closeAccount('forced');
    if (uid !== null) await openAccount(uid);
    else if (session.status === 'restoring') await showSignedOut('Welcome');
  }

  return {
    getSession: () => session,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start() {
      void enqueueTransition(async () => {
        const uid = await readActiveUid(storage);
        if (uid !== null) await openAccount(uid);
      });
      const unsubscribeFromAuth = auth.subscribe(
        (uid) => void enqueueTransition(() => applyAuthUid(uid)),
      );
      return () => {
        unsubscribeFromAuth();
        void enqueueTransition(async () => {
          await closeStore();
          setSession({ status: 'restoring' });
        });
      };
    },
    signOut: () =>
      enqueueTransition(async () => {
        await auth.signOut();
        await closeAccount('voluntary');
      }),
    removeRetainedData: () =>
      enqueueTransition(async () => {
        if (session.status !== 'signedOut') return;
        const { initialRoute } = session;
        for (const uid of await listStoredUids(storage)) await eraseAccount(uid);
        await showSignedOut(initialRoute);
      }),
    retryLoad: ({ shouldEraseLocalData }) =>
      enqueueTransition(async () => {
        if (session.status !== 'signedIn') return;
        const { uid } = session;
        if (shouldEraseLocalData) await eraseLocalData(storage, uid);
        await openAccount(uid);
      }),
    enterDemo: (profession) =>
      enqueueTransition(async () => {
        if (session.status !== 'signedOut') return;
        const appStore = createDemoStore(services, profession);
        stopLifecycle = appStore.store.dispatch(startLifecycle(null));
        setSession({ status: 'demo', appStore });
      }),
    exitDemo: (nextRoute) =>
      enqueueTransition(async () => {
        if (session.status !== 'demo') return;
        await closeStore();
        await showSignedOut(nextRoute);
      }),
  };
}
