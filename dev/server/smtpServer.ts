import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

const SUBJECT_CODE_PATTERN = /^Subject: .*?(\d+)/m;
const CLOSE_TIMEOUT_MS = 100;

/**
 * Starts an SMTP server on a free loopback port. It passes each sign-in mail to `onMail` and delivers nothing.
 * It refuses a recipient for whom `getRecipientError` returns an error.
 */
export async function startSmtpServer(
  onMail: (mail: {to: string; signInCode: string}) => void,
  getRecipientError?: (address: string) => Error | undefined,
): Promise<{url: string; close(): Promise<void>}> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onRcptTo: ({address}, _session, callback) =>
      callback(getRecipientError?.(address)),
    onData(stream, session, callback) {
      readText(stream)
        .then(message => {
          const signInCode = SUBJECT_CODE_PATTERN.exec(message)?.[1];
          if (!signInCode) {
            throw new Error('the Subject header contains no sign-in code');
          }
          for (const recipient of session.envelope.rcptTo) {
            onMail({to: recipient.address, signInCode});
          }
          callback();
        })
        .catch(callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  // Without a listener, a client that resets its connection ends the process.
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));
  await once(tcpServer, 'listening');
  const {port} = tcpServer.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
