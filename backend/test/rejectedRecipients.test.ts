import {startSmtpServer} from '../../dev/server/smtpServer';
import {backend, createClient, setUpBackend} from './support/suiteBackend';
import {waitUntil} from './support/waitUntil';

setUpBackend();

let reply;
let smtpServer;
let instance;

beforeAll(async () => {
  smtpServer = await startSmtpServer(
    () => {},
    address =>
      Object.assign(new Error(`${reply.text}: <${address}>`), {
        responseCode: reply.code,
      }),
  );
  instance = await backend.startInstance({SMTP_URL: smtpServer.url});
});

afterAll(() => smtpServer.close());

describe.each([
  [550, '5.1.1 User unknown', 400],
  [553, 'Mailbox name not allowed', 400],
  [450, '4.1.2 Domain not found', 400],
  [553, '5.1.8 Sender domain not found', 500],
  [550, '5.7.1 Relaying denied', 500],
  [450, '4.2.0 Try again later', 500],
])('the reply "%d %s" to a recipient', (code, text, expectedStatus) => {
  let client;
  let response;

  beforeAll(async () => {
    reply = {code, text};
    client = createClient({url: instance.url});
    response = await client.requestCode();
  });

  it(`gives ${expectedStatus}`, () => {
    expect(response.status).toBe(expectedStatus);
  });

  it('is logged without the email', async () => {
    await waitUntil('the reply is logged', () =>
      instance.getLogs().includes(text),
    );

    expect(instance.getLogs()).not.toContain(client.email);
  });
});
