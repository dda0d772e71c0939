import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { openDatabase } from './db/database.js';
import { startRetentionJob } from './diagnostics/retention.js';
import { InputError } from './errors.js';

/** A query and its rollback both time out before the app abandons a request, at 10 s. */
const QUERY_TIMEOUT_MS = 4000;
/** Longer than the 60 s for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 9000;
const IDLE_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Completes the requests in progress, then closes every connection. */
  stop: () => Promise<void>;
}

async function closeGracefully(server: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const idlePoll = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idlePoll);
  clearTimeout(timeout);
}

/** Starts without waiting for PostgreSQL; requests get 503 until it is reachable. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = openDatabase(config.DATABASE_URL, { query_timeout: QUERY_TIMEOUT_MS });
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(config, database, logger),
  );
  await once(server.listen(config.PORT, config.HOST), 'listening').catch((error: Error) => {
    throw new InputError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  const stopRetentionJob = startRetentionJob(database, logger);

  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      stopRetentionJob();
      await closeGracefully(server);
      await database.$client.end();
    },
  };
}
