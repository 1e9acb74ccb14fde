import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import cors from 'cors';
import express, { type Express } from 'express';

import type { PushMessage } from '../../src/push/push-sender';
import { listenOnLoopback } from './listen';
import { createSmtpReceiver, type InboxMessage } from './smtp-receiver';

interface InboxOptions {
  port: number;
  corsOrigins: string[];
  onMessage?: (message: InboxMessage) => void;
}

export interface Inbox {
  url: string;
  smtpUrl: string;
  pushWebhookUrl: string;
  close: () => Promise<void>;
}

function createInboxApi(messages: InboxMessage[], corsOrigins: string[]): Express {
  const pushesById = new Map<string, PushMessage & { id: string }>();
  const api = express();

  api.use(cors({ origin: corsOrigins }));

  api.get('/messages', (request, response) => {
    const { to } = request.query;
    const email = typeof to === 'string' ? to.trim().toLowerCase() : '';
    response.json({ items: messages.filter((message) => !email || message.to === email) });
  });

  api.get('/pushes', (request, response) => {
    const { token } = request.query;
    response.json({
      items: [...pushesById.values()].filter((push) => !token || push.token === token),
    });
  });

  api.post('/pushes', express.json(), (request, response) => {
    const id = request.get('Idempotency-Key') ?? randomUUID();
    pushesById.set(id, { ...(request.body as PushMessage), id });
    response.sendStatus(204);
  });

  return api;
}

/** Receives the server's mail and pushes, keeps them in memory and serves them over HTTP. */
export async function startInbox({ port, corsOrigins, onMessage }: InboxOptions): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const httpServer = createServer(createInboxApi(messages, corsOrigins));
  const smtpServer = createSmtpReceiver((message) => {
    messages.unshift(message);
    onMessage?.(message);
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));

  const url = `http://${await listenOnLoopback(httpServer, port)}`;
  const smtpUrl = `smtp://${await listenOnLoopback(smtpServer.server, 0)}`;
  return {
    url,
    smtpUrl,
    pushWebhookUrl: `${url}/pushes`,
    close: async () => {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await promisify(httpServer.close.bind(httpServer))();
    },
  };
}
