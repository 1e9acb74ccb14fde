import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { loadConfig } from '../../src/config/config';
import { SmtpMailSender } from '../../src/mail/smtp-mail-sender';
import { WebhookPushSender } from '../../src/push/webhook-push-sender';
import { TEST_ENVIRONMENT } from '../../test/support/test-application';
import { type Inbox, startInbox } from './inbox';

const PUSH = { token: 'phone', title: 'New', body: 'Slow Orbit', exhibitionId: 'exhibition' };

describe('the inbox', () => {
  let inbox: Inbox;

  beforeEach(async () => {
    inbox = await startInbox({ port: 0, corsOrigins: [] });
  });
  afterEach(() => inbox.close());

  async function getJson(path: string): Promise<unknown> {
    return (await fetch(inbox.url + path)).json();
  }

  it("lists one recipient's codes, newest first", async () => {
    const sender = new SmtpMailSender(loadConfig({ ...TEST_ENVIRONMENT, SMTP_URL: inbox.smtpUrl }));
    await sender.sendMail({ to: 'ara@example.com', subject: 'Code', text: 'Use 111111.' });
    await sender.sendMail({ to: 'jo@example.com', subject: 'Code', text: 'Use 222222.' });
    await sender.sendMail({ to: 'ara@example.com', subject: 'Code', text: 'Use 333333.' });

    const body = await getJson('/messages?to=ara@example.com');

    expect(body).toMatchObject({ items: [{ code: '333333' }, { code: '111111' }] });
  });

  it('lists a retried push once', async () => {
    const sender = new WebhookPushSender(inbox.pushWebhookUrl);
    await sender.sendPush(PUSH, 'key');
    await sender.sendPush(PUSH, 'key');

    const body = await getJson('/pushes?token=phone');

    expect(body).toEqual({ items: [{ ...PUSH, id: 'key' }] });
  });
});
