import { z } from 'zod';

import { isPdfPath } from '@domain/media/files';
import { createTextSchema, TEXT_LIMITS } from '@domain/schemas/fields';
import type { CredentialType } from '@domain/schemas/program';
import { type Credential, credentialSchema } from '@domain/schemas/wallet';

import { type Attachment, attachmentSchema } from '@/offline/attachments';

/** The option for a type that the program does not list. Its spaces keep it unlike any trimmed name. */
export const OTHER_TYPE = ' other ';

export const credentialFormSchema = credentialSchema
  .pick({ issuer: true, number: true, issuedOn: true, expiresOn: true })
  .extend({
    listedType: z.string().min(1, 'Choose a type'),
    otherType: createTextSchema(TEXT_LIMITS.name),
    fileKind: z.enum(['photos', 'pdf']),
    front: attachmentSchema.nullable(),
    back: attachmentSchema.nullable(),
    pdf: attachmentSchema.nullable(),
  })
  .refine(({ listedType, otherType }) => listedType !== OTHER_TYPE || otherType !== '', {
    path: ['otherType'],
    message: 'Enter a name',
  })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || !expiresOn || issuedOn <= expiresOn, {
    path: ['expiresOn'],
    message: 'Choose a date on or after the issue date',
  });
export type CredentialFormValues = z.infer<typeof credentialFormSchema>;

/** A renewal that left the date empty would turn the card into one that never expires. */
export const renewalFormSchema = credentialFormSchema.refine(
  ({ expiresOn }) => expiresOn !== null,
  {
    path: ['expiresOn'],
    message: 'Choose the new expiry date',
  },
);

export function getFormValues(
  credential: Partial<Credential>,
  credentialTypes: readonly CredentialType[],
): CredentialFormValues {
  const { type = '', filePaths = [] } = credential;
  const isListed = type
    ? credentialTypes.some(({ name }) => name === type)
    : credentialTypes.length > 0;
  const [front = null, back = null] = filePaths.filter((path) => !isPdfPath(path));
  const pdf = filePaths.find(isPdfPath) ?? null;
  return {
    listedType: isListed ? type : OTHER_TYPE,
    otherType: isListed ? '' : type,
    issuer: credential.issuer ?? '',
    number: credential.number ?? '',
    issuedOn: credential.issuedOn ?? null,
    expiresOn: credential.expiresOn ?? null,
    fileKind: pdf ? 'pdf' : 'photos',
    front,
    back,
    pdf,
  };
}

export function getTypeName({ listedType, otherType }: CredentialFormValues): string {
  return listedType === OTHER_TYPE ? otherType : listedType;
}

/** The selected kind's files. If it has none, the other kind's are kept rather than lost unseen. */
export function listAttachments(values: CredentialFormValues): Attachment[] {
  const photos = [values.front, values.back].filter((photo) => photo !== null);
  if (values.pdf === null) return photos;
  return values.fileKind === 'photos' && photos.length > 0 ? photos : [values.pdf];
}
