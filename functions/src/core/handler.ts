import { z } from 'zod';

import type { CallableDefinition } from '@domain/callables/definition';
import { RefusalError } from '@domain/refusals/refusal';
import type { Role, User } from '@domain/schemas/members';

import { requireMember } from './authorization';
import type { Database } from './database';

/** A signed-in Firebase Authentication user, who may have no program yet. */
interface Account {
  id: string;
  email: string;
  /** When the user last entered their password. */
  authenticatedAt: number;
}

interface RequestContext {
  database: Database;
  account: Account | null;
  now: number;
  deleteLogin: (userId: string) => Promise<void>;
}

export type AccountContext = RequestContext & { account: Account };
export type MemberContext = AccountContext & { caller: User };

export interface Handler<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  definition: CallableDefinition<Request, Response>;
  /** Null admits any signed-in user. */
  roles: readonly Role[] | null;
  run(context: RequestContext, input: unknown): Promise<z.output<Response>>;
}

function requireAccount(context: RequestContext): AccountContext {
  if (!context.account) throw new RefusalError('unauthenticated', 'The request has no ID token');
  return { ...context, account: context.account };
}

function parseInput<Request extends z.ZodType>(schema: Request, input: unknown): z.output<Request> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new RefusalError('invalid_input', z.prettifyError(result.error).slice(0, 1000));
}

/** A handler for active members who have one of `roles`. */
export function defineHandler<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  roles: readonly Role[],
  handle: (context: MemberContext, input: z.output<Request>) => Promise<z.output<Response>>,
): Handler<Request, Response> {
  return {
    definition,
    roles,
    async run(requestContext, input) {
      const context = requireAccount(requestContext);
      const caller = await requireMember(context.database, context.account.id, roles);
      return handle({ ...context, caller }, parseInput(definition.request, input));
    },
  };
}

/** A handler for any signed-in user, with or without a program. */
export function defineAccountHandler<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  handle: (context: AccountContext, input: z.output<Request>) => Promise<z.output<Response>>,
): Handler<Request, Response> {
  return {
    definition,
    roles: null,
    run: async (context, input) =>
      handle(requireAccount(context), parseInput(definition.request, input)),
  };
}
