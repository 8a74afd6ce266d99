import {createTransport} from 'nodemailer';

import {SIGN_IN_CODE_LIFETIME_MINUTES} from '../../../src/domain/sharing/signInCode';

/** Leaves time for the error response to arrive within the app's request timeout. */
const SEND_TIMEOUT_MS = 7000;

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
      );
    },
  };
}
