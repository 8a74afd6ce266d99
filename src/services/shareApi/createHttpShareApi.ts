import type {z} from 'zod';

import {findErrorKind, REQUEST_TIMEOUT_MS} from '../../domain/sharing/protocol';
import {parseShareCode} from '../../domain/sharing/shareCode';
import {
  errorSchema,
  healthSchema,
  noContentSchema,
  publishedShareSchema,
  sessionSchema,
  shareSchema,
  shareSummariesSchema,
} from './responseSchemas';
import {ShareApiError, type ShareApi} from './types';

interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
}

interface ApiResponse {
  status: number;
  retryAfterSeconds: number;
  body: unknown;
}

/** Rejects as `offline` on a timeout, a network failure or a body that is not JSON, such as a captive portal's page. */
async function fetchJson(
  baseUrl: string,
  {method, path, token, body}: ApiRequest,
): Promise<ApiResponse> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}${path}`, {
      method,
      headers: {
        Accept: 'application/json',
        ...(body && {'Content-Type': 'application/json'}),
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: body && JSON.stringify(body),
      signal: abortController.signal,
    });
    return {
      status: response.status,
      retryAfterSeconds: Number(response.headers.get('Retry-After')),
      body: response.status === 204 ? undefined : await response.json(),
    };
  } catch (error) {
    throw new ShareApiError('offline', `request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** A status counts only with the backend's error body, so that a proxy's 401 does not end the session. */
function buildResponseError({
  status,
  retryAfterSeconds,
  body,
}: ApiResponse): ShareApiError {
  const kind = findErrorKind(status);
  const errorBody = errorSchema.safeParse(body).data;
  return kind && errorBody?.error === kind
    ? new ShareApiError(kind, errorBody.message, retryAfterSeconds)
    : new ShareApiError('offline', `unexpected response with status ${status}`);
}

function buildSharePath(code: string): string {
  const parsedCode = parseShareCode(code);
  if (!parsedCode) {
    throw new ShareApiError('notFound', 'code is not a share code');
  }
  return `/shares/${parsedCode}`;
}

export function createHttpShareApi(baseUrl: string): ShareApi {
  async function sendRequest<Body>(
    request: ApiRequest,
    bodySchema: z.ZodType<Body>,
  ): Promise<Body> {
    const response = await fetchJson(baseUrl, request);
    const parsedBody = bodySchema.safeParse(response.body);
    if (response.status >= 300 || !parsedBody.success) {
      throw buildResponseError(response);
    }
    return parsedBody.data;
  }

  return {
    async checkHealth() {
      await sendRequest({method: 'GET', path: '/health'}, healthSchema);
    },
    async requestSignInCode(email) {
      return sendRequest(
        {method: 'POST', path: '/auth/request', body: {email}},
        noContentSchema,
      );
    },
    async verifySignInCode(email, code) {
      return sendRequest(
        {method: 'POST', path: '/auth/verify', body: {email, code}},
        sessionSchema,
      );
    },
    async signOut(token) {
      return sendRequest(
        {method: 'POST', path: '/auth/sign-out', token},
        noContentSchema,
      );
    },
    async deleteAccount(token) {
      return sendRequest(
        {method: 'DELETE', path: '/account', token},
        noContentSchema,
      );
    },
    async publishShare(token, snapshot) {
      return sendRequest(
        {method: 'POST', path: '/shares?replace=true', token, body: snapshot},
        publishedShareSchema,
      );
    },
    async getShare(token, code) {
      return sendRequest(
        {method: 'GET', path: buildSharePath(code), token},
        shareSchema,
      );
    },
    async listShares(token) {
      return sendRequest(
        {method: 'GET', path: '/shares', token},
        shareSummariesSchema,
      );
    },
    async revokeShare(token, code) {
      return sendRequest(
        {method: 'DELETE', path: buildSharePath(code), token},
        noContentSchema,
      );
    },
  };
}
