import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { createProgramCallable } from '@domain/callables/program';

type RequestSchema = typeof createProgramCallable.request;

export type CreateProgramForm = UseFormReturn<
  z.input<RequestSchema>,
  unknown,
  z.output<RequestSchema>
>;
