import { z } from 'zod';

import { formatNumber, normalizeForSearch } from '../text';

/** A form field for the same range as a stored number, with text for the user. */
export function createRangeSchema(stored: z.ZodNumber): z.ZodNumber {
  const [min, max] = [stored.minValue ?? 0, stored.maxValue ?? 0];
  const isInteger = stored.format === 'safeint';
  const kind = isInteger ? 'a whole number' : 'a number';
  const message = `Enter ${kind} from ${formatNumber(min)} to ${formatNumber(max)}`;
  const schema = z.number(message).min(min, message).max(max, message);
  return isInteger ? schema.int(message) : schema;
}

/** Ignores letter case, diacritics and surrounding spaces. */
export function includesName(names: readonly string[], name: string): boolean {
  const key = normalizeForSearch(name.trim());
  return names.some((candidate) => normalizeForSearch(candidate.trim()) === key);
}

export function createUniqueNameSchema(
  schema: z.ZodString,
  takenNames: readonly string[],
  message: string,
): z.ZodString {
  return schema.refine((name) => !includesName(takenNames, name), message);
}
