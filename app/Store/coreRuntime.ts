import { openDatabase } from '@Database/database';
import { createI18n } from '@Locales/i18n';
import type { ActionContext, Services } from '@Services/services';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { type ClockStore, createClockStore } from './clockStore';
import { createInterfaceStore, type InterfaceStore } from './interfaceStore';
import { createQueryClient } from './queries';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** The database and the stores that the reminder and account controllers depend on. */
export interface CoreRuntime extends ActionContext {
  settingsStore: SettingsStore;
  clockStore: ClockStore;
  interfaceStore: InterfaceStore;
  queryClient: QueryClient;
  i18n: I18n;
}

export async function createCoreRuntime(services: Services): Promise<CoreRuntime> {
  const database = await openDatabase(await services.openSqlite(), () => services.clock.getNow());
  const settingsStore = await createSettingsStore({ services, database });
  const i18n = createI18n(settingsStore.getState().activeLanguage);
  settingsStore.subscribe(({ activeLanguage }) => {
    if (activeLanguage !== i18n.language) void i18n.changeLanguage(activeLanguage);
  });
  return {
    services,
    database,
    settingsStore,
    i18n,
    clockStore: createClockStore(services),
    interfaceStore: createInterfaceStore(),
    queryClient: createQueryClient(database, (error) => services.reportError(error)),
  };
}
