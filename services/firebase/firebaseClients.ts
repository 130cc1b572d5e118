import type { FirebaseApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/region';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  // At the default level Firestore logs the body of a failed request, which holds user text.
  setLogLevel('silent');

  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
