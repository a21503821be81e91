import { createRandomId } from '@dev/seed/factories';
import { COLLECTION_SCHEMAS, type CollectionName, type DocumentOf } from '@domain/data/collections';
import type { FilterOperator, QuerySpec } from '@domain/data/query';
import { serializeFields } from '@domain/data/serialization';
import { deserializeSummaryLists, summaryListsSchema } from '@domain/data/summaryLists';
import type { Database, Transaction, Writer } from '@functions/core/database';

import { requireIndex } from './indexes';

type Fields = Record<string, unknown>;

function matchesFilter(actual: never, operator: FilterOperator, expected: never): boolean {
  if (operator === '==') return actual === expected;
  if (operator === 'in') return (expected as unknown[]).includes(actual);
  if (operator === 'array-contains') return (actual as unknown[]).includes(expected);
  if (actual === null) return false;
  const results = { '<': actual < expected, '<=': actual <= expected, '>': actual > expected };
  return operator === '>=' ? actual >= expected : results[operator];
}

function mergeFields(stored: Fields, changes: Fields): Fields {
  const merged = { ...stored };
  for (const [name, value] of Object.entries(changes)) {
    const isMap = typeof value === 'object' && value !== null && !Array.isArray(value);
    if (value === undefined) delete merged[name];
    else
      merged[name] = isMap ? mergeFields((stored[name] ?? {}) as Fields, value as Fields) : value;
  }
  return merged;
}

function appendMissingValues(stored: Fields, additions: Record<string, unknown[]>): Fields {
  const result = { ...stored };
  for (const [name, values] of Object.entries(additions)) {
    const items = [...(stored[name] as unknown[]), ...values];
    result[name] = [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
  }
  return result;
}

/** A Database without rules or an emulator, for screen tests and property tests. */
export class InMemoryDatabase implements Database {
  private readonly collections = new Map<CollectionName, Map<string, Fields>>();
  private readonly listeners = new Set<() => void>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  createId = createRandomId;

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  find<C extends CollectionName>(query: QuerySpec<C>) {
    requireIndex(query as QuerySpec);
    const { collection, threadId, where, orderBy, limit } = query;
    const matches = [...this.getCollection(collection).values()].filter(
      (fields) =>
        (!threadId || fields.threadId === threadId) &&
        where.every(([name, operator, value]) =>
          matchesFilter(fields[name] as never, operator, value as never),
        ),
    );
    if (orderBy) {
      const [name, direction] = orderBy;
      const compare = (left: never, right: never) => Number(left > right) - Number(left < right);
      const sign = direction === 'asc' ? 1 : -1;
      matches.sort((left, right) => sign * compare(left[name] as never, right[name] as never));
    }
    return matches.slice(0, limit) as DocumentOf<C>[];
  }

  list = async <C extends CollectionName>(query: QuerySpec<C>) => this.find(query);

  async *streamSummaries(query: QuerySpec<'monthlySummaries'>) {
    for (const summary of this.find(query)) {
      yield summaryListsSchema.parse(deserializeSummaryLists(serializeFields(summary)));
    }
  }

  get = async <C extends CollectionName>(collection: C, id: string) =>
    (this.getCollection(collection).get(id) ?? null) as DocumentOf<C> | null;

  getAll = async <C extends CollectionName>(collection: C, ids: readonly string[]) =>
    [...new Set(ids)].flatMap(
      (id) => this.getCollection(collection).get(id) ?? [],
    ) as DocumentOf<C>[];

  runBatch = (operation: (writer: Writer) => void) =>
    this.applyWrites(async (writer) => operation(writer));

  /** Transactions run one at a time, so they never conflict. */
  runTransaction = <T>(operation: (transaction: Transaction) => Promise<T>) => {
    const result = this.lastTransaction.then(() => this.applyWrites(operation));
    this.lastTransaction = result.catch(() => undefined);
    return result;
  };

  private getCollection(name: CollectionName) {
    const collection = this.collections.get(name) ?? new Map<string, Fields>();
    this.collections.set(name, collection);
    return collection;
  }

  private async applyWrites<T>(operation: (transaction: Transaction) => Promise<T>) {
    const writes: (() => void)[] = [];
    const addWrite = (name: CollectionName, id: string, getFields: (stored?: Fields) => object) =>
      writes.push(() => {
        const collection = this.getCollection(name);
        collection.set(
          id,
          COLLECTION_SCHEMAS[name].parse({ ...getFields(collection.get(id)), id }),
        );
      });
    const guardRead = <R>(result: R) => {
      if (writes.length > 0) throw new Error('A transaction must read before its first write');
      return result;
    };
    const result = await operation({
      get: (name, id) => guardRead(this.get(name, id)),
      getAll: (name, ids) => guardRead(this.getAll(name, ids)),
      list: (query) => guardRead(this.list(query)),
      set: (name, document) => addWrite(name, document.id, () => document),
      update: (name, id, fields) => addWrite(name, id, (stored) => ({ ...stored, ...fields })),
      merge: (name, id, fields) =>
        addWrite(name, id, (stored) => mergeFields(stored ?? {}, fields)),
      addToArrays: (name, id, fields) =>
        addWrite(name, id, (stored) => appendMissingValues(stored ?? {}, fields)),
      delete: (name, id) => writes.push(() => this.getCollection(name).delete(id)),
    });
    writes.forEach((write) => write());
    if (writes.length > 0) this.listeners.forEach((listener) => listener());
    return result;
  }
}
