import type { QuerySpec } from '@domain/data/query';

import indexFile from '../../firestore.indexes.json';

/* The emulator never reports a missing composite index, so tests check each query they run. */

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

/** Null when single-field indexes serve the query. Equality fields are in alphabetical order. */
function getRequiredIndex({ collection, where, orderBy }: QuerySpec): Index | null {
  const filters = where.filter(([field]) => field !== 'id');
  const equalityFields = filters
    .filter(([, operator]) => ['==', 'in', 'array-contains'].includes(operator))
    .sort(([left], [right]) => left.localeCompare(right))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const rangeFieldNames = filters
    .filter(([, operator]) => /^[<>]/.test(operator))
    .map(([field]) => field);
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const orderedNames = new Set([...(orderBy ? [orderBy[0]] : []), ...rangeFieldNames.sort()]);
  const fields = [
    ...equalityFields,
    ...[...orderedNames].map((fieldPath) => ({ fieldPath, order })),
  ];
  if (orderedNames.size === 0 || fields.length === 1) return null;
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

const DECLARED_INDEXES = new Set(indexFile.indexes.map((index) => JSON.stringify(index)));

export function requireIndex(query: QuerySpec) {
  const index = getRequiredIndex(query);
  if (index && !DECLARED_INDEXES.has(JSON.stringify(index))) {
    throw new Error(`firestore.indexes.json lacks ${JSON.stringify(index)}`);
  }
}
