import type { Transaction } from '@Database/database';
import { jwtDecode } from 'jwt-decode';

import type { ApiClient, Authorization } from '../Api/apiClient';
import { hasStatus } from '../Api/apiError';
import type { ActionContext } from '../services';
import type { Tokens } from './accountServices';

/** An access token that expires sooner than this is refreshed before the request. */
const EXPIRY_MARGIN_MS = 60_000;

/** Rejects an operation whose session ended before or while it ran. */
export class SessionClosedError extends Error {
  override readonly name = 'SessionClosedError';
}

interface SessionOptions extends ActionContext {
  api: ApiClient;
  userId: string;
  getClockOffsetMs(): number;
  /** Called when the server rejects the refresh token, or the device has none. */
  onExpired(): Promise<void>;
}

/** One signed-in period. After `close`, nothing that it started can change the local data. */
export class Session {
  private readonly abortController = new AbortController();
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(private readonly options: SessionOptions) {}

  /** Calls the API with a current access token. A 401 causes one refresh and one more attempt. */
  async request<Result>(
    send: (api: ApiClient, authorization: Authorization) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = this.abortController;
    const sendWithToken = (accessToken: string) => send(this.options.api, { accessToken, signal });
    try {
      const accessToken = await this.getAccessToken();
      return await sendWithToken(accessToken).catch(async (error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
        return sendWithToken(await this.replaceAccessToken(accessToken));
      });
    } catch (error) {
      this.assertOpen();
      throw error;
    }
  }

  /** Checks inside the transaction that the session is open, so sign-out cannot race the write. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.options.database.write((transaction) => {
      this.assertOpen();
      return operation(transaction);
    }, 'remote');
  }

  /** Aborts the requests in flight. */
  close(): void {
    this.abortController.abort();
  }

  private assertOpen(): void {
    if (this.abortController.signal.aborted) throw new SessionClosedError('The session is closed');
  }

  private async expireSession(): Promise<never> {
    this.assertOpen();
    await this.options.onExpired();
    throw new SessionClosedError('The session has expired');
  }

  /** A failed read rejects without ending the session, and the next call reads again. */
  private async getTokens(): Promise<Tokens> {
    this.assertOpen();
    if (this.tokens) return this.tokens;
    const storedTokens = await this.options.services.tokenStorage.read();
    if (storedTokens?.userId !== this.options.userId) return this.expireSession();
    return (this.tokens ??= storedTokens);
  }

  private async getAccessToken(): Promise<string> {
    const { accessToken } = await this.getTokens();
    const { services, getClockOffsetMs } = this.options;
    const serverNowMs = services.clock.getNow().getTime() + getClockOffsetMs();
    const expiresAtMs = (jwtDecode(accessToken).exp ?? 0) * 1000;
    const isCurrent = expiresAtMs - serverNowMs > EXPIRY_MARGIN_MS;
    return isCurrent ? accessToken : this.replaceAccessToken(accessToken);
  }

  /** Concurrent callers share one refresh, and a late caller gets its result. */
  private async replaceAccessToken(staleAccessToken: string): Promise<string> {
    const tokens = await this.getTokens();
    if (tokens.accessToken !== staleAccessToken) return tokens.accessToken;
    this.pendingRefresh ??= this.refreshAccessToken(tokens).finally(
      () => (this.pendingRefresh = null),
    );
    return this.pendingRefresh;
  }

  private async refreshAccessToken(tokens: Tokens): Promise<string> {
    const { api, services } = this.options;
    const { accessToken } = await api
      .refresh({ refreshToken: tokens.refreshToken })
      .catch((error: unknown) => {
        if (hasStatus(error, 401)) return this.expireSession();
        throw error;
      });
    this.assertOpen();
    this.tokens = { ...tokens, accessToken };
    // The stored refresh token is still valid, so a failed write costs only a later refresh.
    await services.tokenStorage.write(this.tokens).catch(services.reportError);
    return accessToken;
  }
}
