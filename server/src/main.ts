import type { Logger } from 'pino';

import { createApplication } from './application';
import { runCommand } from './commands/run-command';
import { loadConfig } from './config/config';
import { Database } from './database/database';
import { assertMigrated } from './database/migration-status';
import { LOGGER } from './http/logger';
import { SmtpMailSender } from './mail/smtp-mail-sender';
import { WebhookPushSender } from './push/webhook-push-sender';

runCommand(async () => {
  const config = loadConfig(process.env);
  const app = await createApplication(config, {
    mailSender: new SmtpMailSender(config),
    pushSender: config.pushWebhookUrl ? new WebhookPushSender(config.pushWebhookUrl) : null,
  });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  try {
    await assertMigrated(app.get(Database));
    await app.listen(config.port);
  } catch (error) {
    // The job worker would otherwise keep the process alive.
    await app.close();
    throw error;
  }
  app.get<Logger>(LOGGER).info(`Listening on ${await app.getUrl()}`);
});
