import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { User } from '@domain/schemas/members';
import type { Database } from '@functions/core/database';
import { createFirestoreDatabase } from '@functions/core/firestoreDatabase';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulators';
import { DEMO_PASSWORD } from './logins';

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${EMULATOR_PORTS.auth}`;
// Without this, firebase-admin probes a cloud metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';

function getAdminApp(projectId: string): App {
  return getApps().find((app) => app.name === projectId) ?? initializeApp({ projectId }, projectId);
}

/** Bypasses the rules. Each `projectId` is a separate database in the emulator. */
export function getEmulatorDatabase(projectId: string = EMULATOR_PROJECT_ID): Database {
  return createFirestoreDatabase(getFirestore(getAdminApp(projectId)));
}

export async function clearEmulatorDatabase(projectId: string): Promise<void> {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  const url = `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(url, { method: 'DELETE' });
}

/** Lets the user sign in with DEMO_PASSWORD. Does nothing if the login exists. */
export async function createLogin({ id, email }: Pick<User, 'id' | 'email'>): Promise<void> {
  await getAuth(getAdminApp(EMULATOR_PROJECT_ID))
    .createUser({ uid: id, email, password: DEMO_PASSWORD })
    .catch((error: { code?: string }) => {
      if (!error.code?.endsWith('-already-exists')) throw error;
    });
}
