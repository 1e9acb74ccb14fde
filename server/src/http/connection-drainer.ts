import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

import { LOGGER } from './logger';

/** A busy keep-alive connection would hold up shutdown, so each ends after its current response. */
@Injectable()
export class ConnectionDrainer implements OnModuleDestroy {
  private readonly activeResponses = new Set<Response>();
  private isShuttingDown = false;

  constructor(@Inject(LOGGER) private readonly logger: Logger) {}

  readonly trackResponse: RequestHandler = (_request, response, next) => {
    this.activeResponses.add(response);
    response.once('close', () => this.activeResponses.delete(response));
    if (this.isShuttingDown) closeAfterResponse(response);
    next();
  };

  onModuleDestroy(): void {
    this.logger.info({ activeRequestCount: this.activeResponses.size }, 'Shutting down');
    this.isShuttingDown = true;
    this.activeResponses.forEach(closeAfterResponse);
  }
}

function closeAfterResponse(response: Response): void {
  if (response.headersSent) {
    response.once('finish', () => response.req.socket.end());
  } else {
    response.setHeader('Connection', 'close');
  }
}
