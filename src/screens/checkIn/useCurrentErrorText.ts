import { useState } from 'react';

import { isWithinWindow } from '@domain/checkIn/sessionRules';
import type { Session } from '@domain/schedule/sessions';

/** A tap's error text, until another session is shown or the session's window opens or closes. */
export function useCurrentErrorText(
  { errorText }: { errorText: string | null },
  session: Session | undefined,
  now: number,
): string | null {
  const context = session ? `${session.id}:${isWithinWindow(session, now)}` : '';
  const [error, setError] = useState({ errorText, context });
  if (error.errorText !== errorText) setError({ errorText, context });
  return error.context === context ? errorText : null;
}
