import {createHttpShareApi} from './createHttpShareApi';

const api = createHttpShareApi('https://api.example.com/v1/');

let fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => {
  fetchMock.mockRestore();
  jest.useRealTimers();
});

function mockResponse(status, bodyText, headers = {}) {
  fetchMock.mockResolvedValue({
    status,
    headers: new Headers(headers),
    json: async () => JSON.parse(bodyText),
  });
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

describe('a request', () => {
  it('has the bearer token and the normalised code', async () => {
    mockResponse(204, '');

    await api.revokeShare('token-1', 'k7m-2qx');

    expect(fetchMock.mock.lastCall).toMatchObject([
      'https://api.example.com/v1/shares/K7M2QX',
      {method: 'DELETE', headers: {Authorization: 'Bearer token-1'}},
    ]);
  });

  it('has a JSON body', async () => {
    mockResponse(204, '');

    await api.requestSignInCode('driver@example.com');

    expect(fetchMock.mock.lastCall[1]).toMatchObject({
      headers: {'Content-Type': 'application/json'},
      body: '{"email":"driver@example.com"}',
    });
  });

  it('is not sent for a malformed share code', async () => {
    await expect(
      api.revokeShare('token-1', '../account'),
    ).rejects.toMatchObject({kind: 'notFound'});
    expect(fetchMock).not.toHaveBeenCalled();
  });
});

describe('the timeout', () => {
  it.each([
    ['headers', (_url, {signal}) => rejectOnAbort(signal)],
    [
      'body',
      async (_url, {signal}) => ({
        status: 200,
        headers: new Headers(),
        json: () => rejectOnAbort(signal),
      }),
    ],
  ])(
    'rejects as offline after 10 s without the %s',
    async (_part, fetchStub) => {
      const onError = jest.fn();
      fetchMock.mockImplementation(fetchStub);
      api.checkHealth().catch(error => onError(error.kind));

      await jest.advanceTimersByTimeAsync(9999);
      expect(onError).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onError).toHaveBeenCalledWith('offline');
    },
  );

  it('is cleared by a response', async () => {
    mockResponse(200, '{"status":"ok"}');

    await api.checkHealth();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a failure', () => {
  it('has the wait from Retry-After', async () => {
    mockResponse(429, '{"error":"rateLimited","message":"wait"}', {
      'Retry-After': '840',
    });

    await expect(api.checkHealth()).rejects.toMatchObject({
      retryAfterSeconds: 840,
    });
  });

  it('is offline without a connection', async () => {
    await expect(api.checkHealth()).rejects.toMatchObject({kind: 'offline'});
  });

  it.each([
    ["a proxy's 500", 500, '{"message":"Internal Server Error"}'],
    ["a proxy's 502", 502, '<h1>Bad Gateway</h1>'],
    ["a proxy's 401", 401, '{"message":"Unauthorized"}'],
    ["a captive portal's page", 200, '<h1>Showground Wi-Fi</h1>'],
    ['truncated JSON', 200, '[{"code":'],
    ['JSON of another shape', 200, '{"shares":[]}'],
  ])('is offline for %s', async (_description, status, bodyText) => {
    mockResponse(status, bodyText);

    await expect(api.listShares('token-1')).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  it.each([
    ['invalid', 400],
    ['unauthorized', 401],
    ['forbidden', 403],
    ['notFound', 404],
    ['conflict', 409],
    ['tooLarge', 413],
    ['shareLimitReached', 422],
    ['rateLimited', 429],
    ['internal', 500],
  ])("is %s for the backend's %i", async (kind, status) => {
    mockResponse(status, JSON.stringify({error: kind, message: 'reason'}));

    await expect(api.listShares('token-1')).rejects.toMatchObject({
      kind,
      message: 'reason',
    });
  });
});

it('returns a share of a newer schemaVersion without validating it', async () => {
  const share = {
    name: 'Cones',
    arenaSize: 'indoor',
    stepCount: 1,
    schemaVersion: 99,
    snapshot: {course: []},
  };
  mockResponse(200, JSON.stringify(share));

  expect(await api.getShare('token-1', 'K7M2QX')).toEqual(share);
});
