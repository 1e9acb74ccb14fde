import { type DynamicModule, Module } from '@nestjs/common';
import type { Logger } from 'pino';

import { AppModule } from './app.module';
import { CONFIG, type Config } from './config/config';
import { ConnectionDrainer } from './http/connection-drainer';
import { LOGGER } from './http/logger';
import { MAIL_SENDER, type MailSender } from './mail/mail-sender';
import { PUSH_SENDER, type PushSender } from './push/push-sender';

interface Dependencies {
  config: Config;
  logger: Logger;
  mailSender: MailSender;
  pushSender: PushSender | null;
}

/** Makes what the entry point passes in available to every module. */
@Module({ imports: [AppModule], providers: [ConnectionDrainer] })
export class RootModule {
  static register(dependencies: Partial<Dependencies>): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: LOGGER, useValue: dependencies.logger },
      { provide: MAIL_SENDER, useValue: dependencies.mailSender },
      { provide: PUSH_SENDER, useValue: dependencies.pushSender },
    ];
    return { module: RootModule, global: true, providers, exports: providers };
  }
}
