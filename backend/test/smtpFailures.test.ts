import type {Socket} from 'node:net';

import {sendConcurrently} from './support/sendConcurrently';
import {
  advanceTime,
  backend,
  createClient,
  setUpBackend,
} from './support/suiteBackend';
import {startTcpServer} from './support/startTcpServer';
import {waitUntil} from './support/waitUntil';

const APP_TIMEOUT_MS = 10000;

setUpBackend();

let handleConnection;
let smtpServer;
let url;

beforeAll(async () => {
  smtpServer = await startTcpServer(socket => handleConnection(socket));
  ({url} = await backend.startInstance({
    SMTP_URL: `smtp://${smtpServer.host}`,
  }));
});

afterEach(async () => {
  await smtpServer.stop();
  await smtpServer.restart();
});

afterAll(() => smtpServer.stop());

function refuseService(socket) {
  socket.end('554 service unavailable\r\n');
}

/** Keeps the connection active, so that no idle timeout ends it. */
function sendEndlessReply(socket) {
  socket.write('220 ready\r\n');
  const timer = setInterval(() => socket.write('250-continued\r\n'), 500);
  socket.on('close', () => clearInterval(timer));
}

it.each([
  ['refuses service', refuseService],
  ['closes the connection', socket => socket.destroy()],
  ['never finishes its reply', sendEndlessReply],
])(
  "responds with 500 within the app's timeout when the SMTP server %s",
  async (_behavior, handler) => {
    handleConnection = handler;

    const response = await createClient({url})
      .requestCode()
      .timeout(APP_TIMEOUT_MS);

    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      error: 'internal',
      message: 'internal server error',
    });
  },
);

it('keeps the previous code valid when a resend fails', async () => {
  handleConnection = refuseService;
  const client = createClient();
  const code = await client.obtainCode();

  await client.cloneWith({url}).requestCode().expect(500);

  expect((await client.verifyCode(code)).status).toBe(200);
});

it('adds no quota to the next window for requests that fail after their own', async () => {
  const sockets: Socket[] = [];
  handleConnection = socket => sockets.push(socket);
  const client = createClient();
  const failedRequests = sendConcurrently(5, () =>
    client.cloneWith({url}).requestCode(),
  );
  await waitUntil('5 deliveries start', () => sockets.length === 5);
  await advanceTime('15 minutes');
  sockets.forEach(refuseService);
  await failedRequests;

  const statusCounts = await sendConcurrently(6, () => client.requestCode());

  expect(statusCounts).toEqual({204: 5, 429: 1});
});

describe('after the SMTP server recovers', () => {
  beforeEach(() => {
    handleConnection = refuseService;
  });

  it('allows a sender whose 20 requests failed all 5 requests', async () => {
    const client = createClient();
    await sendConcurrently(20, () => client.cloneWith({url}).requestCode());

    const statusCounts = await sendConcurrently(6, () => client.requestCode());

    expect(statusCounts).toEqual({204: 5, 429: 1});
  });

  it('serves a client address whose 100 requests failed', async () => {
    const client = createClient();
    await sendConcurrently(100, () =>
      createClient({url, address: client.address}).requestCode(),
    );

    expect((await client.requestCode()).status).toBe(204);
  });
});
