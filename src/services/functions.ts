import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { CallableDefinition } from '@domain/callables/definition';

import { getFirebase } from './firebase';
import { rethrowFirebaseError } from './firebaseErrors';

/** Long enough for a cold start of the function. */
const DEFAULT_TIMEOUT_MS = 30_000;

/** Rejects with RefusalError or NetworkError. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Response>> {
  const callable = httpsCallable(getFirebase().functions, definition.name, { timeout: timeoutMs });
  // The SDK sends `undefined` as null, which an optional field rejects. JSON omits it instead.
  const request: unknown = JSON.parse(JSON.stringify(input));
  const { data } = await callable(request).catch(rethrowFirebaseError);
  return definition.response.parse(data);
}
