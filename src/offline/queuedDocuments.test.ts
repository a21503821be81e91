import { z } from 'zod';

import { applyQueuedChanges, type QueuedChanges } from './queuedDocuments';
import type { SyncEntry } from './syncEntry';

const payloadSchema = z.object({ id: z.string(), text: z.string(), updatedAt: z.number() });
type Note = z.infer<typeof payloadSchema> & { mutationId: string };

const CHANGES: QueuedChanges<Note, z.infer<typeof payloadSchema>> = {
  save: { kind: 'save', payloadSchema, send: async () => undefined },
  remove: { kind: 'remove' },
  getDocument: (payload) => payload,
};
const STORED: Note = { id: 'note', text: 'stored', updatedAt: 50, mutationId: 'initial' };
const REFUSED = { status: 'refused', refusal: { reason: 'device', text: 'Locked' } } as const;

function buildEntry(fields: Partial<SyncEntry> = {}): SyncEntry {
  return {
    id: 'entry',
    sequence: 1,
    kind: 'save',
    payload: { id: 'note', text: 'queued', updatedAt: 100 },
    subjectId: 'note',
    title: 'Note',
    createdAt: 100,
    status: 'pending',
    syncedAt: null,
    refusal: null,
    ...fields,
  };
}

function listVersions(live: Note[], entries: SyncEntry[], recentEntryIds = ['entry']) {
  return applyQueuedChanges(live, entries, CHANGES, recentEntryIds).map(({ text, sync }) => [
    text,
    sync?.status,
  ]);
}

const syncedEntry = buildEntry({ status: 'synced' });

test('shows a pending save in place of the stored document', () => {
  expect(listVersions([STORED], [buildEntry()])).toEqual([['queued', 'pending']]);
});

test('keeps a synced save until the listener delivers it', () => {
  expect(listVersions([], [syncedEntry])).toEqual([['queued', 'synced']]);
});

test('shows the server’s change to a synced save', () => {
  const verified = { ...STORED, text: 'verified', mutationId: 'entry' };
  expect(listVersions([verified], [syncedEntry])).toEqual([['verified', 'synced']]);
});

test('shows a later save from another device', () => {
  expect(listVersions([{ ...STORED, updatedAt: 200 }], [syncedEntry])).toEqual([
    ['stored', undefined],
  ]);
});

test('drops a synced save that is no longer recent and is not stored', () => {
  expect(listVersions([], [syncedEntry], [])).toEqual([]);
});

test('hides a document with a pending delete', () => {
  expect(listVersions([STORED], [buildEntry({ kind: 'remove' })])).toEqual([]);
});

test('keeps a document whose delete was refused', () => {
  const entries = [buildEntry({ kind: 'remove', ...REFUSED })];
  expect(listVersions([STORED], entries)).toEqual([['stored', 'refused']]);
});

test('reports a save that a refused entry blocks as refused', () => {
  const entries = [buildEntry(REFUSED), buildEntry({ id: 'later' })];
  expect(listVersions([], entries)).toEqual([['queued', 'refused']]);
});
