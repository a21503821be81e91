import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './definition';

export const deleteAccountCallable = defineCallable(
  'deleteAccount',
  z.object({}),
  emptyResponseSchema,
);
