/** The backend of `npm run dev`. Android reaches it after `adb reverse tcp:3000 tcp:3000`. */
const DEBUG_BACKEND_URL = 'http://localhost:3000';

/**
 * The HTTPS address of the deployed backend, set before a store build (docs/release.md).
 * The `.invalid` domain is reserved: it never resolves and cannot be registered.
 */
const RELEASE_BACKEND_URL = 'https://wheeltrack.invalid';

export const BACKEND_URL = __DEV__ ? DEBUG_BACKEND_URL : RELEASE_BACKEND_URL;
