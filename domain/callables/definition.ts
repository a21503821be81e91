import { z } from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface CallableDefinition<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

export const emptyResponseSchema = z.object({});

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  name: string,
  request: Request,
  response: Response,
): CallableDefinition<Request, Response> {
  return { name, request, response };
}
