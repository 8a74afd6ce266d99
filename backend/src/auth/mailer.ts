import {createTransport} from 'nodemailer';

import {SIGN_IN_CODE_LIFETIME_MINUTES} from '../../../src/domain/sharing/signInCode';
import {ClientError} from '../http/errors';
import {logger} from '../logger';

/** Leaves time for the error response to arrive within the app's request timeout. */
const SEND_TIMEOUT_MS = 7000;

/** The replies to RCPT TO for a malformed, unknown, moved or full mailbox, or a domain without mail. */
const REJECTED_RECIPIENT_CODES = [501, 550, 551, 552, 553, 556];

/** The enhanced statuses for a bad mailbox, domain or syntax. Postfix sends an unknown domain's with reply 450. */
const RECIPIENT_STATUS_PATTERN = /^\d{3}[ -][45]\.1\.[123]\b/;

/** The enhanced statuses for a bad `MAIL_FROM`, and for a policy such as "relaying denied". */
const SENDER_STATUS_PATTERN = /^\d{3}[ -]5\.(1\.[78]|7\.\d+)\b/;

interface SmtpError extends Error {
  command?: string;
  response?: string;
  responseCode?: number;
}

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

/** Nodemailer's timeouts apply to each phase of a delivery. This one limits their sum. */
function limitSendDuration(delivery: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`SMTP delivery exceeded ${SEND_TIMEOUT_MS} ms`)),
      SEND_TIMEOUT_MS,
    );
    delivery.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function isRecipientRejected({
  command,
  response = '',
  responseCode = 0,
}: SmtpError): boolean {
  if (command !== 'RCPT TO' || SENDER_STATUS_PATTERN.test(response)) {
    return false;
  }
  return (
    REJECTED_RECIPIENT_CODES.includes(responseCode) ||
    RECIPIENT_STATUS_PATTERN.test(response)
  );
}

function throwSendError(error: SmtpError): never {
  if (isRecipientRejected(error)) {
    logger.warn(error, 'SMTP server rejected the recipient');
    throw new ClientError('invalid', 'body.email: rejected by the mail server');
  }
  throw error;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await limitSendDuration(
        transport.sendMail({
          from,
          to: email,
          subject: `${code} is your Wheeltrack sign-in code`,
          text: [
            `Your Wheeltrack sign-in code is ${code}.`,
            `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
            "If you didn't ask for a code, you can ignore this email.",
          ].join('\n\n'),
        }),
      ).catch(throwSendError);
    },
  };
}
