import { Router, type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import { ApiError, createNotFoundError } from '../lib/apiError.js';
import { createSessionLoader, requireSession } from '../middleware/authentication.js';
import { selectBodyParser } from '../middleware/bodyParsers.js';
import type { Operation } from '../schemas/operation.js';
import type { ActiveSession } from '../services/sessions.js';

/** Validated input, `user` and `sessionId` unless the operation is public, and an upload's `file`. */
type HandlerInput<T extends Operation> = {
  params: z.output<T['params']>;
  query: z.output<T['query']>;
  body: z.output<T['body']>;
  request: Request;
  response: Response;
} & (T extends { isPublic: true } ? unknown : ActiveSession) &
  (T extends { upload: object } ? { file: Buffer } : unknown);

/** The JSON body, the raw body, the redirect URL or nothing, as the operation declares. */
type HandlerOutput<T extends Operation['response']> = T extends { schema: z.ZodType }
  ? z.output<T['schema']>
  : T extends { contentType: string }
    ? string | Buffer
    : T extends { status: 302 | 303 }
      ? string
      : void;

type Handler<T extends Operation> = (
  input: HandlerInput<T>,
) => HandlerOutput<T['response']> | Promise<HandlerOutput<T['response']>>;

type UntypedHandler = (input: unknown) => unknown;

const MAX_REPORTED_ISSUES = 20;

/** Creates a router that authenticates, validates and handles each operation as it is declared. */
export function createOperationRouter<T extends Record<string, Operation>>(
  context: AppContext,
  operations: T,
  handlers: { [OperationId in keyof T]: Handler<T[OperationId]> },
): Router {
  const router = Router();
  for (const [operationId, operation] of Object.entries(operations)) {
    const middleware = selectMiddleware(context, operation);
    const handler = handlers[operationId] as UntypedHandler;
    router[operation.method](operation.path, ...middleware, toRequestHandler(operation, handler));
  }
  return router;
}

function selectMiddleware(context: AppContext, operation: Operation): RequestHandler[] {
  if (operation.isPublic) return operation.body ? [selectBodyParser(operation)] : [];
  if (!operation.body) return [requireSession];
  // The session is loaded again, because it may have been revoked while the body was arriving.
  return [
    requireSession,
    selectBodyParser(operation),
    createSessionLoader(context),
    requireSession,
  ];
}

function toRequestHandler(operation: Operation, handler: UntypedHandler): RequestHandler {
  return async (request, response) => {
    // A malformed id or token in the path identifies no resource.
    const params = operation.params?.safeParse(request.params);
    if (params?.error) throw createNotFoundError();

    response.status(operation.response.status);
    const output = await handler({
      ...response.locals.session,
      params: params?.data,
      query: parseInput(operation.query, request.query),
      body: parseInput(operation.body, request.body),
      file: request.file?.buffer,
      request,
      response,
    });
    sendOutput(response, operation, output);
  };
}

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  throw new ApiError('validation_failed', summary, {
    issues,
    limit: findExceededLimit(result.error),
  });
}

function findExceededLimit({ issues }: z.ZodError): number | undefined {
  const issue = issues.find((candidate) => candidate.code === 'too_big');
  return issue && Number(issue.maximum);
}

function sendOutput(response: Response, operation: Operation, output: unknown): void {
  const { status, schema, contentType } = operation.response;
  if (schema) response.json(output);
  else if (contentType) response.type(contentType).send(output);
  else if (status >= 300) response.redirect(status, String(output));
  else response.end();
}
