import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

import { createApi } from './api';
import { openListStore } from './listStore';
import { createGuestPage } from './page/routes';
import { ALLOWANCES, type Allowances, createLimiters } from './rateLimit';
import { DEFAULT_DAILY_BYTES, DEFAULT_DATABASE_BYTES, type Settings } from './settings';
import { createWebApp } from './webApp';

export interface ServerOptions extends Settings {
  /** The folder of the app's web build, to serve beside the gift lists. */
  webRoot?: string;
  allowances?: Allowances;
}

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const webApp = options.webRoot ? createWebApp(options.webRoot) : undefined;
  const store = openListStore(options.databasePath, options.databaseBytes ?? DEFAULT_DATABASE_BYTES);
  const limiters = createLimiters(
    options.allowances ?? ALLOWANCES,
    options.dailyBytes ?? DEFAULT_DAILY_BYTES,
    options.trustProxy ?? false,
  );
  const app = new Hono()
    .route('/', createApi(store, limiters, options.publicUrl))
    .route('/', createGuestPage(store, limiters, options.publicUrl));
  if (webApp) app.route('/', webApp);

  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(options.port, options.host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
      store.close();
    },
  };
}
