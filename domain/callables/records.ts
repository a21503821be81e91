import { z } from 'zod';

import { idSchema } from '../schemas/fields';
import { defineCallable, emptyResponseSchema } from './definition';

export const setSkillOptInCallable = defineCallable(
  'setSkillOptIn',
  z.object({ skillId: idSchema, optedIn: z.boolean() }),
  emptyResponseSchema,
);
