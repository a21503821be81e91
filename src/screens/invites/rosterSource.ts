import { RefusalError } from '@domain/refusals/refusal';
import { ROSTER_LIMITS } from '@domain/roster/rosterSchema';

import type { FilePicker } from '@/device/FilePicker';

export interface RosterSource {
  fileName: string;
  contentBase64: string;
}

/** Systems label CSV files inconsistently, so any file can be picked and the server validates it. */
const CONTENT_TYPES = ['*/*'];

export async function pickRosterFile(filePicker: FilePicker): Promise<RosterSource | null> {
  const file = await filePicker.pickDocument(CONTENT_TYPES);
  if (!file) return null;
  if (file.byteCount > ROSTER_LIMITS.byteCount) {
    const message = `byteCount must be at most ${ROSTER_LIMITS.byteCount}, is ${file.byteCount}`;
    throw new RefusalError('roster_too_large', message);
  }
  return { fileName: file.name, contentBase64: await filePicker.readBase64(file.uri) };
}

/** The byte order mark tells the server that the text is UTF-8, however short it is. */
export function createPastedSource(text: string): RosterSource {
  const bytes = new TextEncoder().encode(`\ufeff${text}`);
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return { fileName: 'Pasted rows', contentBase64: btoa(binaryText) };
}
