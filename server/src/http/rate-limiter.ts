import { HttpStatus } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

const WINDOW_MS = 60_000;

/** Counts per client address in this instance. The sign-in code limits are in the database. */
export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // Any client can send X-Forwarded-For; TRUST_PROXY decides whether it counts.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    message: {
      statusCode: HttpStatus.TOO_MANY_REQUESTS,
      message: 'Too many requests. Try again in a minute.',
    },
  });
}
