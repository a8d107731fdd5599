import express, { type Router } from 'express';
import { z } from 'zod';
import { AppError } from '../../../src/domain/errors';

/** A render request for 60 minutes has at most 36,000 segments. */
const MAX_BODY_SIZE = '8mb';

/** `disconnectSignal` aborts if the page goes away before the response. */
export type RemoteMethod = (
  body: unknown,
  disconnectSignal: AbortSignal,
) => Promise<unknown>;

export function defineMethod<Arguments>(
  argumentsSchema: z.ZodType<Arguments>,
  handler: (args: Arguments, disconnectSignal: AbortSignal) => Promise<unknown>,
): RemoteMethod {
  return (body, disconnectSignal) => {
    const result = argumentsSchema.safeParse(body);
    if (!result.success) {
      throw new AppError('INVALID_ARGUMENT', z.prettifyError(result.error));
    }
    return handler(result.data, disconnectSignal);
  };
}

/** Serves each method at POST `/<name>`, and responds with `{ result }`. */
export function createMethodRouter(
  methods: Record<string, RemoteMethod>,
): Router {
  const router = express.Router().use(express.json({ limit: MAX_BODY_SIZE }));
  for (const [name, method] of Object.entries(methods)) {
    router.post(`/${name}`, async (request, response) => {
      const disconnectController = new AbortController();
      response.on('close', () => {
        if (!response.writableEnded) {
          disconnectController.abort();
        }
      });
      const result = await method(request.body, disconnectController.signal);
      response.json({ result });
    });
  }
  return router;
}
