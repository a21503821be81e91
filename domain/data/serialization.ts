import { COLLECTION_SCHEMAS, type CollectionName, type DocumentOf } from './collections';

/*
 * Code holds instants as epoch milliseconds, and Firestore stores them as timestamps.
 * A numeric field whose name ends in `At` is an instant. Both SDKs write a Date as a timestamp.
 */

type Fields = Record<string, unknown>;

/**
 * Each entry in these maps of a monthly summary is stored as one JSON string. As a nested map it
 * takes about three times as long to read, and Firestore would index every one of its fields.
 */
const ENTRY_MAP_NAMES = new Set(['checkIns', 'excusedAbsences', 'evaluations']);

function isPlainObject(value: unknown): value is Fields {
  return (
    Object.prototype.toString.call(value) === '[object Object]' &&
    (value as Fields).constructor.name === 'Object'
  );
}

function isTimestamp(value: object): value is { toMillis: () => number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function mapValues(fields: object, transform: (name: string, value: unknown) => unknown): Fields {
  const result: Fields = {};
  for (const [name, value] of Object.entries(fields)) result[name] = transform(name, value);
  return result;
}

export function serializeValue(fieldName: string, value: unknown): unknown {
  if (typeof value === 'number' && fieldName.endsWith('At')) return new Date(value);
  if (Array.isArray(value)) return value.map((item) => serializeValue(fieldName, item));
  if (!isPlainObject(value)) return value;
  // JSON.stringify keeps `undefined`, which deletes the entry in a merge.
  if (ENTRY_MAP_NAMES.has(fieldName)) return mapValues(value, (_, entry) => JSON.stringify(entry));
  return mapValues(value, serializeValue);
}

/** Returns the fields to store: without `id`, and with instants as Dates. */
export function serializeFields(document: object): Fields {
  const { id: _id, ...fields } = document as Fields;
  return mapValues(fields, serializeValue);
}

/** Validates before writing, so that no stored document fails `parseDocument`. */
export function serializeDocument<C extends CollectionName>(
  collection: C,
  document: DocumentOf<C>,
): Fields {
  return serializeFields(COLLECTION_SCHEMAS[collection].parse(document));
}

function deserializeValue(fieldName: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map((item) => deserializeValue('', item));
  if (ENTRY_MAP_NAMES.has(fieldName)) return mapValues(value, (_, json) => JSON.parse(`${json}`));
  return mapValues(value, deserializeValue);
}

/** Returns the input of the collection's schema: with `id`, and with instants as numbers. */
export function deserializeFields(id: string, storedFields: object): Fields {
  return { ...mapValues(storedFields, deserializeValue), id };
}

export function parseDocument<C extends CollectionName>(
  collection: C,
  id: string,
  storedFields: object,
): DocumentOf<C> {
  return COLLECTION_SCHEMAS[collection].parse(deserializeFields(id, storedFields)) as DocumentOf<C>;
}
