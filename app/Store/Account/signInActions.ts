import { countLocalData } from '@Database/accountDataRepository';
import type { Transaction } from '@Database/database';
import { replacePhotoUploads } from '@Database/photoUploadRepository';
import { eraseAllRows } from '@Database/purgeRepository';
import { saveSettings } from '@Database/settingsRepository';
import { enqueueAllRows } from '@Database/syncQueueRepository';
import { exchangeRows, saveExchange } from '@Services/Sync/syncRows';
import type { ApiSchemas, LocalDataCounts } from '@Types/account';

import { type EraseContext, eraseLocalData } from './eraseLocalData';
import type { SessionManager } from './sessionManager';
import type { SyncEngine } from './syncEngine';

type Grant = ApiSchemas['SignInResponse'];

/** A sign-in that waits for the user's decision about local data of another or no account. */
export interface PendingSignIn {
  email: string;
  counts: LocalDataCounts;
  /** Adds the local data to the account. */
  merge(): Promise<void>;
  /** Replaces the local data with the account's. Changes nothing unless the first pull succeeds. */
  discard(): Promise<void>;
  cancel(): void;
}

export type SignInResult =
  { status: 'signedIn' | 'canceled' } | { status: 'choiceRequired'; pending: PendingSignIn };

function isEmpty({ categoryCount, routineCount, eventCount }: LocalDataCounts): boolean {
  return categoryCount + routineCount + eventCount === 0;
}

function enterCloudMode(transaction: Transaction, { user }: Grant): Promise<void> {
  return saveSettings(transaction, {
    mode: 'cloud',
    userId: user.id,
    email: user.email,
    isSessionExpired: false,
  });
}

export function createSignInAction(
  context: EraseContext,
  sessions: SessionManager,
  engine: SyncEngine,
): () => Promise<SignInResult> {
  const { database, services, settingsStore } = context;

  /** The tokens are stored first, so cloud mode never lacks them. */
  async function openSession(grant: Grant, writeAccount: () => Promise<void>): Promise<void> {
    const { accessToken, refreshToken, user } = grant;
    await sessions.runTransition(async () => {
      await services.tokenStorage.write({ userId: user.id, accessToken, refreshToken });
      await writeAccount();
    });
    void engine.runLaunchSync();
  }

  function resumeAccount(grant: Grant): Promise<void> {
    return openSession(grant, () =>
      database.write((transaction) => enterCloudMode(transaction, grant)),
    );
  }

  function mergeIntoAccount(grant: Grant): Promise<void> {
    return openSession(grant, () =>
      database.write(async (transaction) => {
        // With nothing visible the user is not asked, so tombstones must not reach the account.
        if (isEmpty(await countLocalData(transaction))) await eraseAllRows(transaction);
        await enqueueAllRows(transaction);
        await replacePhotoUploads(transaction, await services.photoFiles.listKeys());
        await saveSettings(transaction, { syncCursor: null, lastSyncAt: null });
        await enterCloudMode(transaction, grant);
      }, 'remote'),
    );
  }

  return async function signIn() {
    const { api } = sessions;
    if (!api || !services.googleSignIn) throw new Error('signIn needs apiConfig and googleSignIn');
    const credential = await services.googleSignIn.requestCredential();
    if (!credential) return { status: 'canceled' };
    const grant = await api.signIn(credential);

    if (grant.user.id === settingsStore.getState().userId) {
      await resumeAccount(grant);
      return { status: 'signedIn' };
    }
    const counts = await database.read(countLocalData);
    if (isEmpty(counts)) {
      await mergeIntoAccount(grant);
      return { status: 'signedIn' };
    }

    const pending: PendingSignIn = {
      email: grant.user.email,
      counts,
      merge: () => mergeIntoAccount(grant),
      async discard() {
        // The access token may have expired while the user was deciding.
        const authorization = await api.refresh({ refreshToken: grant.refreshToken });
        const exchange = await exchangeRows(
          services.clock,
          (request) => api.sync(authorization, request),
          null,
        );
        await openSession(grant, () =>
          eraseLocalData(context, async (transaction) => {
            await saveExchange(transaction, exchange);
            await enterCloudMode(transaction, grant);
          }),
        );
      },
      cancel: () => sessions.revokeRefreshToken(grant.refreshToken),
    };
    return { status: 'choiceRequired', pending };
  };
}
