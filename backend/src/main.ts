import path from 'node:path';
import dotenv from 'dotenv';

import {parseConfig} from './config';
import {logger} from './logger';
import {startServer} from './startServer';

/** Under the 10 s after which process managers such as Docker send SIGKILL. */
const STOP_TIMEOUT_MS = 9000;

/** The listeners stay registered, since npm and the terminal can each deliver the signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runBackend(): Promise<void> {
  dotenv.config({path: path.join(__dirname, '../.env'), quiet: true});
  const server = await startServer(parseConfig(process.env));
  const stopSignal = waitForStopSignal();
  logger.info({port: server.port}, 'listening');

  logger.info({signal: await stopSignal}, 'stopping');
  // A request or a connection to an unresponsive database can keep the process running.
  setTimeout(() => {
    logger.warn(`stop timeout of ${STOP_TIMEOUT_MS} ms exceeded`);
    process.exit(0);
  }, STOP_TIMEOUT_MS).unref();
  await server.stop();
}

runBackend().catch(error => {
  logger.fatal(error, 'backend failed');
  process.exit(1);
});
