import type { CollectionName, DocumentOf } from './collections';

export type FieldName<C extends CollectionName> = keyof DocumentOf<C> & string;
export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
export type Filter<C extends CollectionName> = readonly [FieldName<C>, FilterOperator, unknown];

/** A Firestore query as data. The app and the functions both run it. */
export interface QuerySpec<C extends CollectionName = CollectionName> {
  collection: C;
  /** The parent thread, for `messages`. */
  threadId?: string;
  where: readonly Filter<C>[];
  orderBy?: readonly [FieldName<C>, 'asc' | 'desc'];
  limit?: number;
}

/** Firestore's limit on the values of one `in` filter. */
export const MAX_IN_VALUES = 30;

/** Leaves room under Firestore's 500 for a commit's lock and audit writes. */
export const MAX_WRITES_PER_COMMIT = 450;

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
