import path from 'node:path';
import dotenv from 'dotenv';

import {parseConfig} from './config';
import {logger} from './logger';
import {startServer} from './startServer';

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
  await server.stop();
}

runBackend().catch(error => {
  logger.fatal(error);
  process.exit(1);
});
