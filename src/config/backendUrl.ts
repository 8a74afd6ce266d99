/** The backend that `npm run dev` starts when `DATABASE_URL` is set. */
const DEBUG_BACKEND_URL = 'http://localhost:3000';

/**
 * The HTTPS address of the deployed backend, set before a store build (docs/release.md).
 * The `.invalid` domain is reserved: it never resolves and cannot be registered.
 */
const RELEASE_BACKEND_URL = 'https://wheeltrack.invalid';

export const BACKEND_URL = __DEV__ ? DEBUG_BACKEND_URL : RELEASE_BACKEND_URL;
