import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { User } from '@domain/schemas/members';

import type { InMemoryDatabase } from '../support/InMemoryDatabase';
import { renderApp } from './renderApp';

/**
 * Launches the app at `path`, and counts the billed reads of its listeners and its callables by
 * collection: one for each document, and one for an empty result.
 */
export async function countLaunchReads(database: InMemoryDatabase, user: User, path = '') {
  const find = jest.spyOn(database, 'find');
  const get = jest.spyOn(database, 'get');
  const getAll = jest.spyOn(database, 'getAll');
  const { unmount } = await renderApp({ database, user, path });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  unmount();

  const counts: Record<string, number> = {};
  const addReads = (collection: string, readCount: number) =>
    (counts[collection] = (counts[collection] ?? 0) + readCount);
  find.mock.calls.forEach(([{ collection }], index) =>
    addReads(collection, Math.max(1, find.mock.results[index].value.length)),
  );
  get.mock.calls.forEach(([collection]) => addReads(collection, 1));
  getAll.mock.calls.forEach(([collection, ids]) => addReads(collection, new Set(ids).size));
  [find, get, getAll].forEach((spy) => spy.mockRestore());
  return counts;
}

/** The same, on a phone that has stored nothing. */
export async function countFirstLaunchReads(database: InMemoryDatabase, user: User, path = '') {
  await AsyncStorage.clear();
  return countLaunchReads(database, user, path);
}

export function sumReads(counts: Record<string, number>) {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}
