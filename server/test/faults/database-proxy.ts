import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

import { listenOnLoopback, LOOPBACK_HOST } from '../support/loopback';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback TCP proxy that simulates network faults between one instance and its database. */
export class DatabaseProxy {
  url = '';
  private readonly sockets = new Set<Socket>();
  private isRefusing = false;

  /** Runs until the current test ends. */
  async start(databaseUrl: string): Promise<this> {
    const { hostname, port } = new URL(databaseUrl);
    const server = createServer((client) => {
      if (this.isRefusing) return void client.destroy();
      const upstream = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
      this.forwardData(client, upstream);
      this.forwardData(upstream, client);
    });
    const proxyPort = await listenOnLoopback(server);
    onTestFinished(() => void server.close());

    const url = new URL(databaseUrl);
    url.host = `${LOOPBACK_HOST}:${proxyPort}`;
    this.url = url.href;
    return this;
  }

  /** Closes every connection and refuses new ones. */
  startOutage(): void {
    this.isRefusing = true;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage(): void {
    this.isRefusing = false;
  }

  /** The open connections stay open, but their data is discarded. */
  dropPackets(): void {
    for (const socket of this.sockets) socket.unpipe().resume();
  }

  private forwardData(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroy();
    });
  }
}
