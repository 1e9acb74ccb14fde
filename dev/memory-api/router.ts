import type { Database } from './database';
import { accountHandlers } from './handlers/accountHandlers';
import { editorReadHandlers } from './handlers/editorReadHandlers';
import { editorWriteHandlers } from './handlers/editorWriteHandlers';
import { followHandlers } from './handlers/followHandlers';
import { publicHandlers } from './handlers/publicHandlers';
import { routeHandlers } from './handlers/routeHandlers';
import { savedHandlers } from './handlers/savedHandlers';
import type { Handlers, PublicRequest } from './handlerTypes';
import { HttpError } from './httpError';

export interface HttpRequest {
  method: string;
  path: string;
  query: PublicRequest['query'];
  body: unknown;
  token: string | null;
}

export interface HttpResponse {
  status: number;
  body?: unknown;
}

const editorHandlers = { ...editorReadHandlers, ...editorWriteHandlers };

/** The annotation fails to compile when the OpenAPI file gains an operation. */
const handlers: Handlers = {
  ...publicHandlers,
  ...accountHandlers,
  ...savedHandlers,
  ...followHandlers,
  ...routeHandlers,
  ...editorHandlers,
};

const operations = Object.entries(handlers).map(([key, handler]) => ({
  key,
  pattern: new RegExp(`^${key.replace(/\{\w+\}/, '([^/]+)')}$`),
  // The body's type is not checked at run time: callers are the app's typed requests.
  handleRequest: handler as (request: PublicRequest) => unknown,
}));

export function createErrorResponse({ status, message, fieldErrors }: HttpError): HttpResponse {
  return { status, body: { statusCode: status, message, fieldErrors } };
}

function authenticate(database: Database, operationKey: string, token: string | null) {
  if (operationKey in publicHandlers) return {};
  const account = database.accounts.get(database.sessions.get(token ?? '') ?? '');
  if (!account) throw new HttpError(401, 'Sign in to continue');
  if (operationKey in editorHandlers && !account.user.isEditor) {
    throw new HttpError(403, 'Only editors can do this');
  }
  return { account, token };
}

function runOperation(
  database: Database,
  { method, path, query, body, token }: HttpRequest,
): HttpResponse {
  const requestLine = `${method} ${path}`;
  const operation =
    operations.find(({ key }) => key === requestLine) ??
    operations.find(({ pattern }) => pattern.test(requestLine));
  if (!operation) throw new HttpError(404, `Cannot ${requestLine}`);

  const id = operation.pattern.exec(requestLine)?.[1] ?? '';
  const identity = authenticate(database, operation.key, token);
  const responseBody = operation.handleRequest({ database, id, query, body, ...identity });
  if (responseBody === undefined) return { status: 204 };
  const isCreation = /^POST \/\w+$/.test(operation.key);
  return { status: isCreation ? 201 : 200, body: responseBody };
}

export function routeRequest(database: Database, request: HttpRequest): HttpResponse {
  try {
    return runOperation(database, request);
  } catch (error) {
    if (error instanceof HttpError) return createErrorResponse(error);
    throw error;
  }
}
