import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import helmet from 'helmet';
import type { DestinationStream } from 'pino';

import { InputValidationPipe } from './common/validation';
import type { Config } from './config/config';
import { installBodyParser } from './http/body-parser';
import { disableCaching } from './http/cache-control';
import { ConnectionDrainer } from './http/connection-drainer';
import { ErrorFilter } from './http/error.filter';
import { createLogger, createRequestLogger } from './http/logger';
import { createOpenApiDocument } from './http/openapi';
import { createRateLimiter } from './http/rate-limiter';
import type { MailSender } from './mail/mail-sender';
import type { PushSender } from './push/push-sender';
import { RootModule } from './root.module';

/** Longer than a load balancer's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface Adapters {
  mailSender: MailSender;
  /** Null sends no pushes; the feed still works. */
  pushSender: PushSender | null;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

/** The job worker starts when the application is initialized or starts to listen. */
export async function createApplication(
  config: Config,
  { mailSender, pushSender, logDestination }: Adapters,
): Promise<NestExpressApplication> {
  const logger = createLogger(config.logLevel, logDestination);
  const app = await NestFactory.create<NestExpressApplication>(
    RootModule.register({ config, logger, mailSender, pushSender }),
    { bodyParser: false, abortOnError: false, logger: ['error', 'warn'] },
  );

  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(app.get(ConnectionDrainer).trackResponse);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(disableCaching);
  app.enableCors({ origin: config.corsOrigins });
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use('/auth', createRateLimiter(config.authRateLimitPerMinute));
  installBodyParser(app);
  app.useGlobalPipes(new InputValidationPipe());
  app.useGlobalFilters(new ErrorFilter(logger));
  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app));
  return app;
}
