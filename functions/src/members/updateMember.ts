import { updateMemberCallable } from '@domain/callables/members';

import { defineHandler } from '../core/handler';
import { applyMemberChange } from './applyMemberChange';

export const updateMemberHandler = defineHandler(
  updateMemberCallable,
  ['coordinator'],
  async (context, { userId, ...change }) => {
    await applyMemberChange(context, userId, change);
    return {};
  },
);
