import { z } from 'zod';

import { ALL_HANDLERS } from '../support/callableCases';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Every value that a request can hold, with the name of its field. */
function listValues(schema: JsonSchema, name: string): [string, JsonSchema][] {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listValues(variant, name));
  const children = Object.entries({
    ...schema.properties,
    ...(schema.items && { [name]: schema.items }),
  }).flatMap(([childName, child]) => listValues(child as JsonSchema, childName));
  return [[name, schema], ...children];
}

function hasBoundedPattern({ pattern, allOf = [] }: JsonSchema): boolean {
  const isBounded = pattern !== undefined && /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern);
  return isBounded || allOf.some(hasBoundedPattern);
}

function isBounded(schema: JsonSchema): boolean {
  if (schema.enum || schema.const !== undefined) return true;
  const types = [schema.type].flat();
  if (types.includes('string')) return schema.maxLength !== undefined || hasBoundedPattern(schema);
  if (types.includes('array')) return schema.maxItems !== undefined;
  if (types.includes('object')) return !schema.additionalProperties;
  if (types.includes('number') || types.includes('integer')) {
    return schema.minimum !== undefined && schema.maximum !== undefined;
  }
  return schema.type !== undefined;
}

function listRequestValues() {
  return ALL_HANDLERS.flatMap(({ definition }) =>
    listValues(z.toJSONSchema(definition.request, { io: 'input' }), '').map(([name, schema]) => ({
      name: `${definition.name}.${name}`,
      schema,
    })),
  );
}

test('every request field has a bound, except those that a handler must receive', () => {
  const unbounded = listRequestValues().filter(({ schema }) => !isBounded(schema));
  expect(unbounded.map(({ name }) => name).sort()).toEqual([
    // The operating system reports these. A large value flags a tap, and must not lose it.
    'closeCheckIn.accuracyM',
    'createCheckIn.accuracyM',
    // The handler refuses more than 2 MB, with a reason that names the limit.
    'previewRoster.contentBase64',
    'requestCorrection.accuracyM',
  ]);
});

test('no id in a request can hold a slash', () => {
  const ids = listRequestValues().filter(
    ({ name, schema }) => schema.type === 'string' && /(\.id|Ids?|\.path|[cC]odes)$/.test(name),
  );
  const unsafeIds = ids.filter(({ schema }) => new RegExp(schema.pattern ?? '').test('users/a'));
  expect(ids.length).toBeGreaterThan(40);
  expect(unsafeIds.map(({ name }) => name)).toEqual([]);
});
