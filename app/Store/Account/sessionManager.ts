import { type ApiClient, createApiClient } from '@Services/Api/apiClient';
import { ApiError } from '@Services/Api/apiError';
import { Session } from '@Services/Auth/session';

import type { CoreRuntime } from '../coreRuntime';
import { updateSettings } from '../settingsStore';

/** Holds the session that the settings describe. */
export class SessionManager {
  /** Null in a build without a server address. */
  readonly api: ApiClient | null;
  private session: Session | null = null;
  private transitionCount = 0;

  constructor(private readonly runtime: CoreRuntime) {
    const { apiConfig } = runtime.services;
    this.api = apiConfig && createApiClient(apiConfig);
  }

  /** Null in local mode, and while the account is changing. */
  getSession(): Session | null {
    const { services, database, settingsStore } = this.runtime;
    const { mode, userId } = settingsStore.getState();
    if (!this.api || mode === 'local' || userId === null || this.transitionCount > 0) return null;
    return (this.session ??= new Session({
      services,
      database,
      userId,
      api: this.api,
      getClockOffsetMs: () => settingsStore.getState().clockOffsetMs,
      onExpired: () => this.expireSession(),
    }));
  }

  closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  /** Changes the account with no session open, so that no response can arrive in between. */
  async runTransition(operation: () => Promise<void>): Promise<void> {
    this.transitionCount += 1;
    this.closeSession();
    try {
      await operation();
    } finally {
      this.transitionCount -= 1;
    }
  }

  /** Does not wait: signing out works offline, and an unrevoked token expires by itself. */
  revokeRefreshToken(refreshToken: string): void {
    this.api?.revoke({ refreshToken }).catch((error: unknown) => {
      if (!(error instanceof ApiError)) this.runtime.services.reportError(error);
    });
  }

  /** Runs `enterLocalMode`, then discards the tokens. If it fails, the user stays signed in. */
  endSession(enterLocalMode: () => Promise<void>): Promise<void> {
    const { tokenStorage, reportError } = this.runtime.services;
    return this.runTransition(async () => {
      await enterLocalMode();
      const tokens = await tokenStorage.read().catch(reportError);
      if (tokens) this.revokeRefreshToken(tokens.refreshToken);
      // The next launch in local mode clears the storage again.
      await tokenStorage.clear().catch(reportError);
    });
  }

  /** Keeps the data, the queue and the owning account, so signing in again resumes. */
  private async expireSession(): Promise<void> {
    const { interfaceStore, i18n } = this.runtime;
    await this.endSession(() =>
      updateSettings(this.runtime, { mode: 'local', isSessionExpired: true }),
    );
    interfaceStore.setState({ toast: { kind: 'info', message: i18n.t('account.expired.toast') } });
  }
}
