import type { CollectionName, DocumentOf } from '@domain/data/collections';
import type { QuerySpec } from '@domain/data/query';
import type { SummaryLists } from '@domain/data/summaryLists';

/** Every result is parsed with its collection's schema. */
export interface Reader {
  get<C extends CollectionName>(collection: C, id: string): Promise<DocumentOf<C> | null>;
  /** Omits the ids that do not exist. */
  getAll<C extends CollectionName>(collection: C, ids: readonly string[]): Promise<DocumentOf<C>[]>;
  list<C extends CollectionName>(query: QuerySpec<C>): Promise<DocumentOf<C>[]>;
}

export interface Writer {
  set<C extends CollectionName>(collection: C, document: DocumentOf<C>): void;
  /** Replaces top-level fields of an existing document. */
  update<C extends CollectionName>(collection: C, id: string, fields: Partial<DocumentOf<C>>): void;
  /** Creates the document or merges nested maps into it. An `undefined` map value deletes its key. */
  merge(collection: CollectionName, id: string, fields: Record<string, unknown>): void;
  /** Appends the values that each array lacks, without reading the document. No list is empty. */
  addToArrays(collection: CollectionName, id: string, fields: Record<string, unknown[]>): void;
  delete(collection: CollectionName, id: string, threadId?: string): void;
}

/** Firestore requires every read of a transaction to precede its first write. */
export type Transaction = Reader & Writer;

export interface Database extends Reader {
  /** Yields each summary on arrival and retains none, whereas `list` holds the whole result. */
  streamSummaries(query: QuerySpec<'monthlySummaries'>): AsyncIterable<SummaryLists>;
  createId(): string;
  runTransaction<T>(operation: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Commits in batches of 450 writes. Each batch is atomic; the whole is not. */
  runBatch(operation: (writer: Writer) => void): Promise<void>;
}
