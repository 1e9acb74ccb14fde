import type { paths } from '../../src/api/schema.generated';
import type { Account, Database } from './database';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Operations = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: object }
      ? { key: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
      : never;
  }[Method];
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : unknown;

export interface PublicRequest<Body = unknown> {
  database: Database;
  /** The path parameter, or an empty string for a path without one. */
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
}

export interface UserRequest<Body = unknown> extends PublicRequest<Body> {
  account: Account;
  token: string;
}

/** One handler for each operation of the OpenAPI file, keyed like `GET /halls/{id}`. */
export type Handlers = {
  [Entry in Operations as Entry['key']]: (
    request: UserRequest<RequestBody<Entry['operation']>>,
  ) => ResponseBody<Entry['operation']>;
};

export type PublicHandlers = {
  [Entry in Operations as Entry['key']]: (
    request: PublicRequest<RequestBody<Entry['operation']>>,
  ) => ResponseBody<Entry['operation']>;
};
