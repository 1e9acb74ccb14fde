import type { RequestHandler } from 'express';

/** A phone's HTTP cache would keep account data and coordinates after sign-out or deletion. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
