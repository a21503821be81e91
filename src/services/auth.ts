import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';

import { RefusalError } from '@domain/refusals/refusal';

import { enforceTimeout, UserFacingError } from './errors';
import { getFirebase } from './firebase';
import { rethrowFirebaseError } from './firebaseErrors';

export interface Account {
  id: string;
  email: string;
}

const WRONG_CREDENTIALS = 'That email and password don’t match. Check them and try again.';

const AUTH_ERROR_TEXTS: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/invalid-email': 'Enter an email address, like name@school.edu',
  'auth/email-already-in-use': 'An account already uses this email. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been turned off. Ask your coordinator.',
};

/** A request cannot be cancelled. If it succeeds after the timeout, `subscribeToAccount` fires. */
async function runAuthRequest(request: Promise<unknown>): Promise<void> {
  await enforceTimeout(request).catch((error: unknown) => {
    const text = error instanceof FirebaseError ? AUTH_ERROR_TEXTS[error.code] : undefined;
    if (text) throw new UserFacingError(text);
    rethrowFirebaseError(error);
  });
}

function requireCurrentUser(): User {
  const user = getFirebase().auth.currentUser;
  if (!user) throw new RefusalError('unauthenticated', 'auth.currentUser is null');
  return user;
}

export function subscribeToAccount(listener: (account: Account | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, (user) =>
    listener(user && { id: user.uid, email: user.email ?? '' }),
  );
}

/** Resolves once the stored sign-in has been restored. */
export async function getSignedInUserId(): Promise<string | null> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export function signInWithPassword(email: string, password: string): Promise<void> {
  return runAuthRequest(signInWithEmailAndPassword(getFirebase().auth, email, password));
}

export function createAccount(email: string, password: string): Promise<void> {
  return runAuthRequest(createUserWithEmailAndPassword(getFirebase().auth, email, password));
}

/** Succeeds for an unknown address too, so that it does not reveal who has an account. */
export function requestPasswordReset(email: string): Promise<void> {
  const request = sendPasswordResetEmail(getFirebase().auth, email).catch((error: unknown) => {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  });
  return runAuthRequest(request);
}

/** Renews the ID token's `auth_time`, which sensitive operations check. */
export async function confirmPassword(password: string): Promise<void> {
  const user = requireCurrentUser();
  const credential = EmailAuthProvider.credential(user.email ?? '', password);
  await runAuthRequest(reauthenticateWithCredential(user, credential));
}

export async function changePassword(currentPassword: string, newPassword: string): Promise<void> {
  await confirmPassword(currentPassword);
  await runAuthRequest(updatePassword(requireCurrentUser(), newPassword));
}

export function signOutAccount(): Promise<void> {
  return signOut(getFirebase().auth);
}
