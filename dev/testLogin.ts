/** Signs in to `FakeShareApi` when the preview runs without a database. */
export const TEST_LOGIN = {
  email: 'driver@wheeltrack.test',
  signInCode: '246810',
};
