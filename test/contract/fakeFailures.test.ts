import {FakeShareApi} from '../FakeShareApi';

let api;

beforeEach(() => {
  api = new FakeShareApi({signInCode: '246810'});
});

afterEach(() => jest.useRealTimers());

it.each([
  ['offline', 'offline'],
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'notFound'],
  [409, 'conflict'],
  [429, 'rateLimited'],
  [500, 'internal'],
  [503, 'offline'],
])('reports the failure %s as %s', async (failure, kind) => {
  api.setFailure(failure);

  await expect(api.checkHealth()).rejects.toMatchObject({kind});
});

it('reports a timeout as offline after 10 s', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  api.setFailure('timeout');
  api.checkHealth().catch(error => onError(error.kind));

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith('offline');
});

it('limits a failure to the given method', async () => {
  api.setFailure(429, 'requestSignInCode');

  await expect(api.requestSignInCode('driver@example.com')).rejects.toThrow();
  await expect(api.checkHealth()).resolves.toBeUndefined();
});

it('succeeds again after clearFailures', async () => {
  api.setFailure('offline');

  api.clearFailures();

  await expect(api.checkHealth()).resolves.toBeUndefined();
});
