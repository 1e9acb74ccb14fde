import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** The inbox exposes sign-in codes, so other machines must not reach it. */
const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to `host:port`. Port 0 selects a free port. */
export async function listenOnLoopback(server: Server, port: number): Promise<string> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
