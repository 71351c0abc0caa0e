import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { signInResponseSchema, type SignInResponse } from '../../src/auth/schemas.js';
import {
  syncResponseSchema,
  type SyncEnvelope,
  type SyncResponse,
} from '../../src/sync/schemas.js';

/** One signed-in device. It keeps its cursor, and checks each sync response against the schema. */
export class ApiClient {
  cursor: string | null = null;

  constructor(
    readonly baseUrl: string,
    readonly session: SignInResponse,
  ) {}

  /** Returns another device of the same account, which has never synced. */
  createSecondDevice(baseUrl = this.baseUrl): ApiClient {
    return new ApiClient(baseUrl, this.session);
  }

  request(method: 'get' | 'post' | 'put' | 'delete', path: string) {
    const agent = supertest(this.baseUrl);
    return agent[method](path).auth(this.session.accessToken, { type: 'bearer' });
  }

  /** Sends a sync request without advancing the cursor, as when the response is lost. */
  postSync(changes: SyncEnvelope['changes'] = {}) {
    return this.request('post', '/sync').send({ since: this.cursor, changes });
  }

  async sync(changes: SyncEnvelope['changes'] = {}): Promise<SyncResponse> {
    const response = await this.postSync(changes).expect(200);
    syncResponseSchema.parse(response.body);
    // The parsed value would hide fields that the server should not have sent.
    const body = response.body as SyncResponse;
    this.cursor = body.serverTime;
    return body;
  }

  /** Returns the first page of the account's data, as a new device receives it. */
  pullFromStart(): Promise<SyncResponse> {
    return this.createSecondDevice().sync();
  }

  putPhoto(key: string, data: Buffer) {
    return this.request('put', `/photos/${key}`).type('image/jpeg').send(data);
  }

  getPhoto(key: string) {
    return this.request('get', `/photos/${key}`);
  }

  refresh() {
    return this.request('post', '/auth/refresh').send({ refreshToken: this.session.refreshToken });
  }
}

export function postSignIn(baseUrl: string, idToken: string, nonceSecret = 'nonce-secret') {
  return supertest(baseUrl).post('/auth/google').send({ idToken, nonceSecret });
}

export async function signIn(
  baseUrl: string,
  email = `${randomUUID()}@example.com`,
): Promise<ApiClient> {
  const response = await postSignIn(baseUrl, `dev:${email}`).expect(200);
  return new ApiClient(baseUrl, signInResponseSchema.parse(response.body));
}
