import { createApplication } from '../src/application';
import { runCommand } from '../src/commands/run-command';
import { loadConfig, readDatabaseUrl } from '../src/config/config';
import { migrateDatabase } from '../src/database/migrate';
import { SmtpMailSender } from '../src/mail/smtp-mail-sender';
import { WebhookPushSender } from '../src/push/webhook-push-sender';
import { createDatabaseIfMissing } from './create-database';
import { devEnvironment, readInboxPort, readSeedMode, type SeedMode } from './environment';
import { type Inbox, startInbox } from './inbox/inbox';
import type { InboxMessage } from './inbox/smtp-receiver';
import { EDITOR_EMAIL, VISITOR_EMAIL } from './seed/demo-visitor';
import { seedDatabaseIfEmpty } from './seed/seed-database';

function printSignInCode({ to, code }: InboxMessage): void {
  if (code) console.log(`Sign-in code for ${to}: ${code}`);
}

function printAddresses(port: number, inboxUrl: string, seedMode: SeedMode): void {
  const emails = seedMode === 'demo' ? [VISITOR_EMAIL, EDITOR_EMAIL] : [EDITOR_EMAIL];
  console.log(`API      http://localhost:${port} (Swagger UI at /docs)`);
  console.log(`Inbox    ${inboxUrl}/messages`);
  console.log(`Sign in  as ${emails.join(' or ')}; the code is printed here`);
}

async function startApi(inbox: Inbox, seedMode: SeedMode): Promise<void> {
  const config = loadConfig({
    ...devEnvironment,
    SMTP_URL: inbox.smtpUrl,
    PUSH_WEBHOOK_URL: inbox.pushWebhookUrl,
  });
  const app = await createApplication(config, {
    mailSender: new SmtpMailSender(config),
    pushSender: new WebhookPushSender(inbox.pushWebhookUrl),
  });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  try {
    await seedDatabaseIfEmpty(app, seedMode);
    // With no host, it listens on every interface, where an emulator or a phone can reach it.
    await app.listen(config.port);
  } catch (error) {
    await app.close();
    throw error;
  }
  printAddresses(config.port, inbox.url, seedMode);
}

runCommand(async () => {
  const seedMode = readSeedMode(devEnvironment);
  const databaseUrl = readDatabaseUrl(devEnvironment);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const inbox = await startInbox({
    port: readInboxPort(devEnvironment),
    corsOrigins: devEnvironment.CORS_ORIGINS.split(/[\s,]+/),
    onMessage: printSignInCode,
  });
  try {
    await startApi(inbox, seedMode);
  } catch (error) {
    await inbox.close();
    throw error;
  }
});
