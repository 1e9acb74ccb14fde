import type { User } from '../../src/api/types';
import type { Clock } from '../../src/services/services';
import { createSession } from './accounts';
import { registerServer, type ServerResult } from './adapter';
import { createDatabase } from './database';
import { findOrThrow, HttpError } from './httpError';
import { createRequestRules, type RequestMatcher } from './requestRules';
import { createErrorResponse, type HttpRequest, routeRequest } from './router';
import { createSeeding } from './seeding';

/** The server processes a request whose fault is `lostResponse`, and no other faulty one. */
export type Fault =
  | 'network'
  | 'timeout'
  | 'lostResponse'
  | { status: number; message?: string; fieldErrors?: Record<string, string> };

export type MemoryApi = ReturnType<typeof createMemoryApi>;

export function createMemoryApi({ clock }: { clock?: Pick<Clock, 'getTime'> } = {}) {
  const database = createDatabase(clock ?? { getTime: () => Date.now() });
  const requests: HttpRequest[] = [];
  const faultRules = createRequestRules<Fault>();
  const holdRules = createRequestRules<Promise<void>>();
  const releaseFunctions: (() => void)[] = [];

  function getResult(request: HttpRequest): ServerResult {
    const fault = faultRules.takeEffect(request);
    if (fault === 'network' || fault === 'timeout') return fault;
    if (typeof fault === 'object') {
      const { status, message = 'The server refused this.', fieldErrors } = fault;
      return createErrorResponse(new HttpError(status, message, fieldErrors));
    }
    const { status, body } = routeRequest(database, request);
    // Serialized at once, so that a held response keeps the state of this moment.
    return fault === 'lostResponse' ? 'network' : { status, body: JSON.stringify(body) };
  }

  const { baseUrl, unregister } = registerServer(async (request) => {
    requests.push(request);
    const result = getResult(request);
    await holdRules.takeEffect(request);
    return result;
  });

  /** Processes matching requests but delays their responses until the returned function runs. */
  function holdResponses(matcher: RequestMatcher = {}): () => void {
    let resolveHold = () => {};
    const removeRule = holdRules.addRule(
      matcher,
      new Promise((resolve) => (resolveHold = resolve)),
    );
    const releaseResponses = () => {
      removeRule();
      resolveHold();
    };
    releaseFunctions.push(releaseResponses);
    return releaseResponses;
  }

  return {
    baseUrl,
    database,
    /** Every request received, oldest first, the faulty ones included. */
    requests,
    ...createSeeding(database),
    createSession: (overrides?: Partial<User>) => createSession(database, overrides),
    revokeSessions: () => database.sessions.clear(),
    getSignInCode: (email: string) => findOrThrow(database.signInCodes, email),
    /** Returns a function that removes the fault. */
    failRequests: ({ fault, ...matcher }: RequestMatcher & { fault: Fault }) =>
      faultRules.addRule(matcher, fault),
    holdResponses,
    close: () => {
      unregister();
      releaseFunctions.forEach((releaseResponses) => releaseResponses());
    },
  };
}
