import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import firebaseConfig from '@/firebase.dev.json';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';

const { auth, firestore, functions } = firebaseConfig.emulators;

export const EMULATOR_OPTIONS = {
  projectId: 'demo-steadway',
  apiKey: 'demo-api-key',
} satisfies FirebaseOptions;

export function connectEmulators(clients: FirebaseClients, host: string): void {
  connectAuthEmulator(clients.auth, `http://${host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestore.port);
  connectFunctionsEmulator(clients.functions, host, functions.port);
}
