import { listJournalEntries } from '@Database/journalRepository';
import { createTestCredential } from '@Dev/testLogin';
import { getLocalDate } from '@Domain/dates';
import { purgeLocalData } from '@Services/Sync/localPurge';
import { countUnsentChanges } from '@Store/Account/accountQueries';
import { getRuntime, type Runtime } from '@Store/runtime';
import type { DateString, EntityCollections } from '@Types/entities';
import type { JournalEntry } from '@Types/journal';
import type { AxiosAdapter } from 'axios';

import type { Interceptor } from '../fakes/FakeNetwork';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { signInAndSync } from '../support/account';
import { readAllRows } from '../support/testRuntime';

const MAX_JOURNAL_ENTRY_COUNT = 10_000;
const MAX_SYNC_ROUND_COUNT = 6;

/** The app's runtime without its timers, so that a sync runs only when a test starts one. */
export class Device {
  /** Device clock minus real clock. The real server's clock cannot be replaced. */
  clockSkewMs = 0;
  readonly reportedErrors: unknown[] = [];

  private constructor(
    readonly name: string,
    readonly services: FakeServices,
    public runtime: Runtime,
  ) {
    services.clock.getNow = () => new Date(Date.now() + this.clockSkewMs);
    services.reportError.mockImplementation((error) => this.reportedErrors.push(error));
  }

  static async create(name: string, server: AxiosAdapter): Promise<Device> {
    const services = createFakeServices();
    services.network.server = server;
    return new Device(name, services, await getRuntime(services));
  }

  getToday(): DateString {
    return getLocalDate(this.services.clock.getNow());
  }

  async signIn(email: string): Promise<void> {
    this.services.googleSignIn.requestCredential.mockResolvedValue(createTestCredential(email));
    await signInAndSync(this.runtime);
  }

  sync(): Promise<void> {
    return this.runtime.account.syncNow();
  }

  async syncWithInterceptor(route: string, interceptor: Interceptor): Promise<void> {
    this.services.network.intercept(route, interceptor);
    await this.sync();
    this.services.network.clearInterceptors();
  }

  /** Runs `operation` after the server has processed the sync request and before its response. */
  async syncWithOperationInFlight(operation: () => Promise<void>): Promise<void> {
    let result = Promise.resolve();
    await this.syncWithInterceptor('POST /sync', async (forward) => {
      const response = await forward();
      result = operation();
      // The API client would turn a rejection into a network failure.
      await Promise.allSettled([result]);
      return response;
    });
    await result;
  }

  /** Keeps only what outlives a process: the database, the photo files and the tokens. */
  async restart(): Promise<void> {
    this.runtime = await getRuntime({ ...this.services });
    await purgeLocalData(this.runtime);
  }

  /** Rows and photos that the server has not accepted. */
  countUnsentItems(): Promise<number> {
    return countUnsentChanges(this.runtime);
  }

  readCollections(): Promise<EntityCollections> {
    return readAllRows(this.runtime);
  }

  readJournal(): Promise<JournalEntry[]> {
    return this.runtime.database.read((reader) =>
      listJournalEntries(reader, {}, { limit: MAX_JOURNAL_ENTRY_COUNT }),
    );
  }
}

/** Syncs the devices in turn until none has had anything to send for a whole round. */
export async function syncUntilIdle(devices: readonly Device[]): Promise<void> {
  for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex++) {
    let sentRowCount = 0;
    for (const device of devices) {
      await device.sync();
      const { store, rowSyncStore, photoSyncStore } = device.runtime.account;
      const failure = rowSyncStore.getState().failure ?? photoSyncStore.getState().failure;
      if (failure) throw new Error(`Sync of device ${device.name} failed: ${failure.reason}`);
      sentRowCount += store.getState().progress?.sentRowCount ?? 0;
    }
    if (sentRowCount === 0) return;
  }
  throw new Error(`The devices still send rows after ${MAX_SYNC_ROUND_COUNT} sync rounds`);
}
