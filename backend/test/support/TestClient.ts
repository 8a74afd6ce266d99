import supertest from 'supertest';

import {buildSnapshot} from '../../../test/contract/buildSnapshot';
import type {TestBackend} from '../startTestBackend';

type Method = 'get' | 'post' | 'delete';

export interface ClientOptions {
  url?: string;
  email?: string;
  /** Sent as `X-Forwarded-For`. */
  address?: string;
  token?: string;
}

let clientCount = 0;

export function buildWrongCode(signInCode: string): string {
  return signInCode === '000000' ? '000001' : '000000';
}

/** One user's device. By default it has an email and a client address of its own. */
export class TestClient {
  readonly url: string;
  readonly email: string;
  readonly address: string;
  token?: string;
  userId?: string;
  private readonly backend: TestBackend;

  constructor(backend: TestBackend, options: ClientOptions = {}) {
    clientCount++;
    this.backend = backend;
    this.url = options.url ?? backend.url;
    this.email = options.email ?? `driver${clientCount}@example.com`;
    this.address = options.address ?? `2001:db8:${clientCount}::1`;
    this.token = options.token;
  }

  cloneWith(overrides: ClientOptions) {
    const {url, email, address, token} = this;
    const options = {url, email, address, token, ...overrides};
    return new TestClient(this.backend, options);
  }

  /** A string `body` is sent unchanged. */
  sendRequest(method: Method, path: string, body?: object | string) {
    const request = supertest(this.url)[method](path).type('json');
    request.set('X-Forwarded-For', this.address);
    if (this.token) {
      request.auth(this.token, {type: 'bearer'});
    }
    return request.send(body);
  }

  requestCode() {
    return this.sendRequest('post', '/auth/request', {email: this.email});
  }

  /** Requests a sign-in code and reads it from the mail. */
  async obtainCode() {
    await this.requestCode().expect(204);
    return this.backend.waitForSignInCode(this.email);
  }

  verifyCode(code: string) {
    return this.sendRequest('post', '/auth/verify', {email: this.email, code});
  }

  async signIn() {
    const {body} = await this.verifyCode(await this.obtainCode()).expect(200);
    this.token = body.token;
    this.userId = body.userId;
    return this;
  }

  postShare(body: object | string = buildSnapshot()) {
    return this.sendRequest('post', '/shares', body);
  }

  /** Resolves to the share code. */
  async publishShare(snapshot?: object): Promise<string> {
    return (await this.postShare(snapshot).expect(201)).body.code;
  }

  getShare(code: string) {
    return this.sendRequest('get', `/shares/${code}`);
  }

  listShares() {
    return this.sendRequest('get', '/shares');
  }

  revokeShare(code: string) {
    return this.sendRequest('delete', `/shares/${code}`);
  }
}
