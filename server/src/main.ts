import { pino } from 'pino';

import { runCommand } from './cli/run-command.js';
import { startServer } from './server.js';

/** The listeners stay registered, because Ctrl+C arrives twice: from the terminal and from npm. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async (config) => {
  const logger = pino({ level: config.LOG_LEVEL });
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(config, logger);
  logger.info({ port: server.port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.stop();
  logger.info('Server stopped');
});
