import { z } from 'zod';

import { createTextSchema, TEXT_LIMITS } from '../schemas/fields';
import {
  type AgeGroup,
  ageGroupSchema,
  type CredentialType,
  credentialTypeSchema,
  type Program,
  programSchema,
} from '../schemas/program';
import { createRangeSchema, createUniqueNameSchema, includesName } from './formFields';

export const DEFAULT_AGE_GROUP_LABELS: Record<AgeGroup, string> = {
  neonate: 'Newborn',
  infant: 'Infant',
  child: 'Child',
  adolescent: 'Adolescent',
  adult: 'Adult',
  older_adult: 'Older adult',
  none: 'Not applicable',
};

/** The fields of a program that its coordinators can change. */
export type ProgramSettings = Omit<
  Program,
  'id' | 'programId' | 'discipline' | 'programTrack' | 'createdBy' | 'createdAt'
>;

const { shape } = programSchema;

export const generalFormSchema = programSchema.pick({ name: true, timeZone: true });

export const termsFormSchema = programSchema.pick({ terms: true });

export const limitsFormSchema = z.object({
  targetHours: createRangeSchema(shape.targetHours.unwrap()).nullable(),
  lateThresholdMin: createRangeSchema(shape.lateThresholdMin),
  simulationLimitPercent: createRangeSchema(shape.simulationLimitPercent.unwrap()).nullable(),
  dailyHourLimit: createRangeSchema(shape.dailyHourLimit.unwrap()).nullable(),
});

export const skillRulesFormSchema = z.object({
  minElectiveSkills: createRangeSchema(shape.minElectiveSkills),
  allowsEvidencePhotos: shape.allowsEvidencePhotos,
});

/** Blank rows are dropped. */
export const activityTypesFormSchema = z
  .object({ rows: z.array(z.object({ name: createTextSchema(TEXT_LIMITS.name) })) })
  .transform(({ rows }, context) => {
    const names = rows.map(({ name }) => name);
    const addIssue = (index: number, message: string): void =>
      context.addIssue({ code: 'custom', path: ['rows', index, 'name'], message });
    names.forEach((name, index) => {
      if (name && includesName(names.slice(0, index), name)) addIssue(index, 'Already in the list');
    });
    const activityTypes = names.filter(Boolean);
    if (activityTypes.length === 0) addIssue(0, 'Keep at least one activity type');
    return { activityTypes };
  });

const ageGroupRowSchema = z
  .object({
    value: ageGroupSchema,
    label: createTextSchema(TEXT_LIMITS.name),
    isOffered: z.boolean(),
  })
  .refine(({ label, isOffered }) => label || !isOffered, {
    path: ['label'],
    message: 'Enter a label',
  });

export const ageGroupsFormSchema = z
  .object({
    rows: z
      .array(ageGroupRowSchema)
      .refine((rows) => rows.some(({ isOffered }) => isOffered), 'Offer at least one age group'),
  })
  .transform(({ rows }) => ({
    ageGroups: rows.filter((row) => row.isOffered).map(({ value, label }) => ({ value, label })),
  }));

/** One row for every age group, whether or not the program offers it. */
export function getAgeGroupRows(program: Program): z.input<typeof ageGroupRowSchema>[] {
  return ageGroupSchema.options.map((value) => {
    const offered = program.ageGroups.find((group) => group.value === value);
    const label = offered?.label ?? DEFAULT_AGE_GROUP_LABELS[value];
    return { value, label, isOffered: offered !== undefined };
  });
}

export function createCredentialTypeFormSchema(
  takenNames: readonly string[],
): z.ZodType<CredentialType, CredentialType> {
  const { name, required, validityMonths } = credentialTypeSchema.shape;
  return z.object({
    name: createUniqueNameSchema(name, takenNames, 'Another credential type has this name'),
    required,
    validityMonths: createRangeSchema(validityMonths.unwrap()).nullable(),
  });
}

/** Replaces the type named `previousName`, or one with the same name, or else appends `type`. */
export function upsertCredentialType(
  types: readonly CredentialType[],
  type: CredentialType,
  previousName: string | undefined,
): CredentialType[] {
  const replaced = types.find(({ name }) => name === previousName || name === type.name);
  return replaced ? types.map((item) => (item === replaced ? type : item)) : [...types, type];
}
