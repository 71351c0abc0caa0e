import type { SqliteConnection, SqlValue } from '@Database/connection';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openNativeSqlite(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
