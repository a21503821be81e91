import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions, getFunctions } from 'firebase/functions';

import { authPersistence } from './authPersistence';

export interface FirebaseConfig {
  options: FirebaseOptions;
  emulators?: { host: string; ports: { auth: number; firestore: number; functions: number } };
}

interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let client: FirebaseClient | null = null;

export function initializeFirebase({ options, emulators }: FirebaseConfig): void {
  if (client) return;
  const app = initializeApp(options);
  client = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  if (!emulators) return;
  const { host, ports } = emulators;
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
}

export function getFirebase(): FirebaseClient {
  if (!client) throw new Error('initializeFirebase must run before getFirebase');
  return client;
}
