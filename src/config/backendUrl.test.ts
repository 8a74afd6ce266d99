afterEach(() => {
  global.__DEV__ = true;
});

it('uses HTTPS in a release build', () => {
  jest.resetModules();
  global.__DEV__ = false;

  const {BACKEND_URL} = require('./backendUrl');

  expect(BACKEND_URL).toMatch(/^https:\/\//);
});
