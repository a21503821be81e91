import firebaseJson from '../firebase.json';

/** The `demo-` prefix tells the Firebase CLI that no real project exists. */
export const EMULATOR_PROJECT_ID = 'demo-wardmark';

export const EMULATOR_PORTS = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};
