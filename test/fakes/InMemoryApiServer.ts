import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@Types/account';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { createResponse, getRoute } from './FakeNetwork';
import { InMemoryAccount } from './InMemoryAccount';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const MAX_PUSH_ROW_COUNT = 500;
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

type ResponseParts = [status: number, body?: unknown, headers?: Record<string, string>];

function createProblem(status: number, code: ApiSchemas['Problem']['code']): ResponseParts {
  return [status, JSON.stringify({ status, code })];
}

/** The API without HTTP or PostgreSQL. The contract tests check it against the real server. */
export class InMemoryApiServer {
  pageSize = 2000;
  private readonly accountsByEmail = new Map<string, InMemoryAccount>();
  private readonly usersByAccessToken = new Map<string, ApiSchemas['User']>();
  private readonly usersByRefreshToken = new Map<string, ApiSchemas['User']>();

  constructor(private readonly getNow = () => new Date()) {}

  adapter: AxiosAdapter = async (request) =>
    createResponse(request, ...this.handleRequest(request));

  /** Creates the account if it does not exist. */
  getAccount(email: string): InMemoryAccount {
    const account =
      this.accountsByEmail.get(email) ?? new InMemoryAccount({ id: randomUUID(), email });
    this.accountsByEmail.set(email, account);
    return account;
  }

  expireAccessTokens(): void {
    this.usersByAccessToken.clear();
  }

  revokeAllTokens(): void {
    this.expireAccessTokens();
    this.usersByRefreshToken.clear();
  }

  private findAccount(user: ApiSchemas['User'] | undefined): InMemoryAccount | undefined {
    return [...this.accountsByEmail.values()].find((account) => account.user === user);
  }

  private createAccessToken(user: ApiSchemas['User']): string {
    const exp = Math.floor(this.getNow().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
    const payload = Buffer.from(JSON.stringify({ sub: user.id, exp })).toString('base64url');
    const accessToken = `header.${payload}.${randomUUID()}`;
    this.usersByAccessToken.set(accessToken, user);
    return accessToken;
  }

  private handleRequest(request: InternalAxiosRequestConfig): ResponseParts {
    const route = getRoute(request);
    if (route.startsWith('POST /auth/')) return this.handleAuth(route, request.data as string);

    const accessToken = String(request.headers.Authorization).replace('Bearer ', '');
    const user = this.usersByAccessToken.get(accessToken);
    const account = this.findAccount(user);
    if (user && route === 'DELETE /account') {
      if (account) this.accountsByEmail.delete(user.email);
      return [204];
    }
    if (!account) return createProblem(401, 'invalid_access_token');
    if (route === 'POST /sync') return this.handleSync(account, request.data as string);
    return this.handlePhoto(account, request);
  }

  private handleAuth(route: string, json: string): ResponseParts {
    const body = JSON.parse(json) as { idToken: string; refreshToken: string };
    if (route === 'POST /auth/google') {
      if (!body.idToken.startsWith('dev:')) return createProblem(401, 'invalid_id_token');
      const { user } = this.getAccount(body.idToken.replace('dev:', ''));
      const refreshToken = randomUUID();
      this.usersByRefreshToken.set(refreshToken, user);
      return [200, { accessToken: this.createAccessToken(user), refreshToken, user }];
    }
    if (route === 'POST /auth/logout') {
      this.usersByRefreshToken.delete(body.refreshToken);
      return [204];
    }
    const account = this.findAccount(this.usersByRefreshToken.get(body.refreshToken));
    if (!account) return createProblem(401, 'invalid_refresh_token');
    return [200, { accessToken: this.createAccessToken(account.user) }];
  }

  private handleSync(account: InMemoryAccount, json: string): ResponseParts {
    if (Buffer.byteLength(json) > MAX_BODY_BYTES) return createProblem(413, 'payload_too_large');
    const body = JSON.parse(json) as ApiSchemas['SyncRequest'];
    const rowCount = Object.values(body.changes).flat().length;
    if (rowCount > MAX_PUSH_ROW_COUNT) return createProblem(413, 'too_many_rows');
    return [200, JSON.stringify(account.sync(body, this.getNow(), this.pageSize))];
  }

  private handlePhoto(
    { photos }: InMemoryAccount,
    request: InternalAxiosRequestConfig,
  ): ResponseParts {
    const key = request.url?.replace('/photos/', '') ?? '';
    if (request.method === 'get') {
      const photo = photos.get(key);
      if (!photo) return createProblem(404, 'not_found');
      return [200, photo.slice().buffer, { 'content-type': 'image/jpeg' }];
    }
    const bytes = new Uint8Array(request.data as ArrayBuffer);
    if (bytes.length > MAX_BODY_BYTES) return createProblem(413, 'payload_too_large');
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) return createProblem(415, 'unsupported_media_type');
    photos.set(key, bytes);
    return [204];
  }
}
