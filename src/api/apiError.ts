import { type AxiosResponse, isAxiosError } from 'axios';
import * as v from 'valibot';

export type ApiErrorKind = 'network' | 'timeout' | 'http' | 'unexpected';

const NETWORK_MESSAGE = 'This needs a connection. Check that you’re online and try again.';
const TIMEOUT_MESSAGE =
  'Hallway is taking too long to answer. Check your connection and try again.';
const SERVER_MESSAGE = 'Hallway is having trouble right now. Try again in a moment.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

const errorBodySchema = v.object({
  message: v.string(),
  fieldErrors: v.optional(v.record(v.string(), v.string()), {}),
});

/** A failed request. `message` is the sentence that the user reads. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** No response arrived, so the server may or may not have processed the request. */
  get isConnectionError(): boolean {
    return this.kind === 'network' || this.kind === 'timeout';
  }

  /** The server rejected the request itself, so repeating it cannot succeed. */
  get isPermanent(): boolean {
    const { status } = this;
    return status !== null && status >= 400 && status < 500 && status !== 408 && status !== 429;
  }
}

export function createNetworkError(): ApiError {
  return new ApiError('network', NETWORK_MESSAGE);
}

function createHttpError({ status, data }: AxiosResponse<unknown>): ApiError {
  const body = v.safeParse(errorBodySchema, data);
  // The server writes a 503's message for users, and a proxy's error page has none.
  if (!body.success || (status >= 500 && status !== 503)) {
    return new ApiError('http', status >= 500 ? SERVER_MESSAGE : UNEXPECTED_MESSAGE, status);
  }
  const { message, fieldErrors } = body.output;
  // A validation error's own message lists the API's field names, which users do not know.
  return new ApiError('http', Object.values(fieldErrors)[0] ?? message, status, fieldErrors);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return new ApiError('unexpected', UNEXPECTED_MESSAGE);
  }
  if (error.response) return createHttpError(error.response);
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return isTimeout ? new ApiError('timeout', TIMEOUT_MESSAGE) : createNetworkError();
}

/** The server's message for `field`, or the general message when the error is not about it. */
export function getFieldMessage(error: unknown, field: string): string {
  const { fieldErrors, message } = toApiError(error);
  return fieldErrors[field] ?? message;
}
