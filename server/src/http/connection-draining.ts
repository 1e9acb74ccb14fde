import type { Server } from 'node:http';

import type { RequestHandler } from 'express';

/** Once the server is closing, ends each keep-alive connection after its current response. */
export function createConnectionDrainer(server: Server): RequestHandler {
  return (request, response, next) => {
    response.once('finish', () => {
      if (!server.listening) request.socket.end();
    });
    next();
  };
}
