import {parseConfig} from '../../backend/src/config';
import {startServer} from '../../backend/src/startServer';
import {TEST_LOGIN} from '../testLogin';
import {startPreviewServer} from './previewServer';
import {startSmtpServer} from './smtpServer';

const DEFAULT_PREVIEW_PORT = 8080;

async function startBackend(databaseUrl: string): Promise<string> {
  const smtpServer = await startSmtpServer(({to, signInCode}) =>
    console.log(`Sign-in code for ${to}: ${signInCode}`),
  );
  const {port} = await startServer(
    parseConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Wheeltrack <sign-in@wheeltrack.test>',
      HOST: '127.0.0.1',
      PORT: process.env.PORT ?? '3000',
    }),
  );
  return `http://127.0.0.1:${port}`;
}

async function startDevelopment(): Promise<void> {
  const {DATABASE_URL, PREVIEW_PORT} = process.env;
  const backendUrl = DATABASE_URL
    ? await startBackend(DATABASE_URL)
    : undefined;
  console.log('Building the preview. The first build takes about a minute.');
  const {url} = await startPreviewServer({
    port: Number(PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT),
    isProduction: false,
    backendUrl,
  });
  console.log(
    `\nWheeltrack preview:  ${url}\nWith sample tests:   ${url}/?samples\n`,
  );
  console.log(
    backendUrl
      ? `The backend runs at ${backendUrl}. Sign in with any email address; the code is printed here.`
      : 'DATABASE_URL is not set, so sharing uses an in-memory fake that a reload resets.\n' +
          `Test login: ${TEST_LOGIN.email}, code ${TEST_LOGIN.signInCode}`,
  );
}

startDevelopment();
